import {renderHook} from '@testing-library/react-native';
import {useCurrentPage} from './useCurrentPage';

it.each([
  [['bc'], 'b', 0],
  [['xabc'], 'b', 2],
  [['ac'], 'c', 1],
  [['a', 'ax'], 'a', 0],
  [[''], undefined, -1],
])(
  'from page b of abc, the page lists %j give page %s at index %i',
  (keyLists, expectedKey, expectedIndex) => {
    const {result, rerender} = renderHook(
      keys =>
        useCurrentPage(
          Array.from(keys, key => ({key})),
          1,
        ),
      {initialProps: 'abc'},
    );
    keyLists.forEach(keys => rerender(keys));
    expect(result.current.currentPage?.key).toBe(expectedKey);
    expect(result.current.currentIndex).toBe(expectedIndex);
  },
);
