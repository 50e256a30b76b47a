import {useState} from 'react';

/** The page that is shown. It stays when other pages come or go; once it is removed, the page at its index follows. */
export function useCurrentPage<Page extends {key: string}>(
  pages: readonly Page[],
  initialIndex: number,
) {
  const getPosition = (index: number) => ({index, key: pages[index]?.key});
  const [position, setPosition] = useState(getPosition(initialIndex));
  const currentPage =
    pages.find(({key}) => key === position.key) ??
    pages[position.index] ??
    pages.at(-1);
  const currentIndex = currentPage ? pages.indexOf(currentPage) : -1;
  const selectIndex = (index: number) => setPosition(getPosition(index));
  if (currentIndex !== position.index || currentPage?.key !== position.key) {
    selectIndex(currentIndex);
  }
  return {currentPage, currentIndex, selectIndex};
}
