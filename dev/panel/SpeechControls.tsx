import {en} from '../../src/i18n/resources/dictation';
import type {SpeechFailure} from '../../src/platform/speech';
import {speechSettings} from '../platform/speech';

export function SpeechControls() {
  return (
    <fieldset>
      <legend>Speech</legend>
      <select
        aria-label="Speech result"
        defaultValue={speechSettings.failure ?? ''}
        onChange={({target}) => {
          speechSettings.failure = (target.value as SpeechFailure | '') || null;
        }}>
        <option value="">A sample sentence</option>
        {Object.keys(en.failures).map(failure => (
          <option key={failure}>{failure}</option>
        ))}
      </select>
    </fieldset>
  );
}
