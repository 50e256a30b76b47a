import type {CommentItem} from '../../types/timeline';

export interface CommentThread {
  id: string;
  /** Undefined when it has been deleted. */
  root: CommentItem | undefined;
  /** At any depth, oldest first. */
  replies: CommentItem[];
}

/** `comments` are oldest first, and so are the threads. */
export function groupCommentThreads(
  comments: readonly CommentItem[],
): CommentThread[] {
  const commentsById = new Map(comments.map(comment => [comment.id, comment]));
  const threads = new Map<string, CommentThread>();
  for (const comment of comments) {
    // Parent ids come from other devices, so a cycle must not hang this one.
    const visitedIds = new Set<string>();
    let rootId = comment.id;
    while (!visitedIds.has(rootId)) {
      visitedIds.add(rootId);
      rootId = commentsById.get(rootId)?.parentId ?? rootId;
    }
    const thread = threads.get(rootId) ?? {
      id: rootId,
      root: commentsById.get(rootId),
      replies: [],
    };
    threads.set(rootId, thread);
    if (comment !== thread.root) {
      thread.replies.push(comment);
    }
  }
  return [...threads.values()];
}
