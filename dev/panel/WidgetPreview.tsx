import {getCurrentEntry, WIDGET_PERIODS} from '../../src/platform/widgets';
import {getToday} from '../../src/utils/getToday';
import {useDevState} from '../devState';
import {clock} from '../platform/clock';

export function WidgetPreview() {
  const {widgetSnapshot} = useDevState();
  if (!widgetSnapshot) {
    return null;
  }
  const {title, labels, url} = widgetSnapshot;
  const entry = getCurrentEntry(widgetSnapshot, getToday(clock));
  return (
    <fieldset>
      <legend>Widget</legend>
      <table width="100%">
        <tbody>
          <tr>
            <td>
              <a href={url.replace(/^\w+:\//, '')}>{title}</a>
            </td>
            <td>{labels.personal}</td>
            <td>{labels.business}</td>
          </tr>
          {WIDGET_PERIODS.map(period => (
            <tr key={period}>
              <td>{labels[period]}</td>
              <td>{entry[period].personal}</td>
              <td>{entry[period].business}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </fieldset>
  );
}
