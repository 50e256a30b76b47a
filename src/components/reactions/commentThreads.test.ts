import {groupCommentThreads} from './commentThreads';

/** `parentIds` maps each comment's id to its parent's, oldest first. */
function listThreadIds(parentIds) {
  const comments = Object.entries(parentIds).map(([id, parentId]) => ({
    id,
    parentId,
  }));
  return groupCommentThreads(comments).map(({root, replies}) => [
    root?.id,
    ...replies.map(reply => reply.id),
  ]);
}

describe('groupCommentThreads', () => {
  it('puts replies of any depth below their root', () => {
    expect(listThreadIds({a: null, b: null, c: 'a', d: 'c'})).toEqual([
      ['a', 'c', 'd'],
      ['b'],
    ]);
  });

  it('keeps the replies to a deleted comment together', () => {
    expect(listThreadIds({b: 'a', c: null, d: 'a', e: 'b'})).toEqual([
      [undefined, 'b', 'd', 'e'],
      ['c'],
    ]);
  });

  it('accepts a reply with an earlier time than its parent', () => {
    expect(listThreadIds({b: 'a', a: null})).toEqual([['a', 'b']]);
  });

  it('lists each comment of a parent cycle once', () => {
    expect(listThreadIds({a: 'b', b: 'a', c: 'a'})).toEqual([
      ['a', 'c'],
      ['b'],
    ]);
  });
});
