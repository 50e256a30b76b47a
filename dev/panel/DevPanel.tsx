import {useState} from 'react';
import {DeviceControls} from './DeviceControls';
import {PermissionControls} from './PermissionControls';
import {ShareControls} from './ShareControls';
import {SpeechControls} from './SpeechControls';
import {StoreControls} from './StoreControls';
import {WidgetPreview} from './WidgetPreview';

/** Controls the stand-ins. It has no content while it is collapsed, so that the page's text is the app's alone. */
export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details
      className="dev-panel"
      onToggle={({currentTarget}) => setIsOpen(currentTarget.open)}>
      <summary>Dev panel</summary>
      {isOpen && (
        <>
          <DeviceControls />
          <PermissionControls />
          <ShareControls />
          <SpeechControls />
          <StoreControls />
          <WidgetPreview />
        </>
      )}
    </details>
  );
}
