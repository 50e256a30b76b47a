import {renderAsync, screen} from '@testing-library/react-native';
import {useEffect} from 'react';
import '../../i18n';
import {CommentableContent} from './CommentableContent';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('./CommentSection', () => ({CommentSection: () => null}));

it('adds the composer without remounting its children when the ledger becomes shared', async () => {
  const onMount = jest.fn();
  function Child() {
    useEffect(() => onMount(), []);
    return null;
  }
  const createContent = isShared => (
    <CommentableContent
      entry={{comments: [], commentCount: 0, likedBy: []}}
      ledger={{isShared}}
      initialDraft={{parentId: null, body: ''}}>
      <Child />
    </CommentableContent>
  );

  await renderAsync(createContent(false));
  expect(screen.queryByLabelText('Comment')).toBeNull();
  await screen.rerenderAsync(createContent(true));
  expect(screen.getByLabelText('Comment')).toBeOnTheScreen();
  expect(onMount).toHaveBeenCalledTimes(1);
});
