import {updateDevState, useDevState} from '../devState';
import {TEST_LOGINS} from '../platform/identity';
import {openSecondDevice} from '../secondDevice';

function restartOnDay(dayOffset: number): void {
  updateDevState({dayOffset});
  location.reload();
}

export function DeviceControls() {
  const {isOffline, isDiskFull, dayOffset, testLogin} = useDevState();
  return (
    <fieldset>
      <legend>Device</legend>
      <button onClick={() => location.assign('/?sample=family')}>
        Load sample data
      </button>
      <button onClick={() => openSecondDevice()}>Open a second device</button>
      <label>
        Test login{' '}
        <select
          value={testLogin?.subject ?? ''}
          onChange={({target}) =>
            updateDevState({
              testLogin:
                TEST_LOGINS.find(({subject}) => subject === target.value) ??
                null,
            })
          }>
          <option value="">Ask at sign-in</option>
          {TEST_LOGINS.map(({subject, name}) => (
            <option key={subject} value={subject}>
              {name}
            </option>
          ))}
        </select>
      </label>
      <label>
        <input
          type="checkbox"
          checked={isOffline}
          onChange={() => updateDevState({isOffline: !isOffline})}
        />{' '}
        Offline
      </label>
      <label>
        <input
          type="checkbox"
          checked={isDiskFull}
          onChange={() => updateDevState({isDiskFull: !isDiskFull})}
        />{' '}
        Full disk
      </label>
      <button onClick={() => restartOnDay(dayOffset + 1)}>
        Advance the day
      </button>
      {dayOffset > 0 && (
        <button onClick={() => restartOnDay(0)}>
          Reset the day (+{dayOffset})
        </button>
      )}
    </fieldset>
  );
}
