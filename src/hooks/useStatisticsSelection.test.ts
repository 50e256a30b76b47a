import {act, renderHook} from '@testing-library/react-native';
import {useStatisticsSelection} from './useStatisticsSelection';

function renderSelection(...dates) {
  const hook = renderHook(useStatisticsSelection, {initialProps: '2027-12-31'});
  for (const date of dates) {
    act(() => hook.result.current.changeSelection({date}));
  }
  return hook;
}

it('selects today after stepping to a shorter month and back', () => {
  const {result} = renderSelection('2027-11-30', '2027-12-30');
  act(() => result.current.changeSelection({period: 'day'}));
  expect(result.current.selection).toEqual({period: 'day', date: '2027-12-31'});
});

it.each([
  [
    'follows the date after a return to today',
    ['2027-11-30', '2027-12-31'],
    '2028-01-01',
  ],
  ['keeps another period that was chosen', ['2027-11-30'], '2027-11-30'],
])('at midnight, %s', (_title, dates, expectedDate) => {
  const {result, rerender} = renderSelection(...dates);
  rerender('2028-01-01');
  expect(result.current.selection.date).toBe(expectedDate);
});
