import {Asset} from 'expo-asset';
import {useState} from 'react';
import {enqueueShare} from '../platform/incomingShares';

const SAMPLES = {
  Receipt: require('../samples/synthetic-receipt-skewed-12.jpg'),
  'Saudi receipt': require('../samples/synthetic-zatca.jpg'),
  'WeChat payment': require('../samples/synthetic-wechat.png'),
  'PDF invoice': require('../samples/synthetic-invoice.pdf'),
};

async function fetchSample(name: string, moduleId: number): Promise<File> {
  const {uri, type} = Asset.fromModule(moduleId);
  const blob = await (await fetch(uri)).blob();
  return new File([blob], `${name}.${type}`, {type: blob.type});
}

/** Stands in for the share menu of another app. The text goes with the files. */
export function ShareControls() {
  const [text, setText] = useState('');

  async function shareFiles(files: File[]) {
    await enqueueShare({text, files});
    setText('');
  }

  return (
    <fieldset>
      <legend>Share into the app</legend>
      <input
        aria-label="Shared text"
        placeholder="Text (optional)"
        value={text}
        onChange={({target}) => setText(target.value)}
      />
      <button disabled={text === ''} onClick={() => shareFiles([])}>
        Text only
      </button>
      {Object.entries(SAMPLES).map(([name, moduleId]) => (
        <button
          key={name}
          onClick={async () => shareFiles([await fetchSample(name, moduleId)])}>
          {name}
        </button>
      ))}
      <input
        multiple
        type="file"
        aria-label="Shared files"
        onChange={({target}) => {
          shareFiles([...(target.files ?? [])]);
          target.value = '';
        }}
      />
    </fieldset>
  );
}
