const PROGRESS_TARGET = {
  groupId: 'group-1',
  taskId: 'task-1',
  userId: 'user-1',
  subtaskId: 'subtask-1',
};

/** The message's client id derives from `text`. */
export function buildMessageWrite(text, channelId = 'task-1') {
  const message = {
    id: `id-${text}`,
    groupId: 'group-1',
    channelType: 'task',
    channelId,
    senderId: 'user-1',
    text,
    imageKey: null,
  };
  return { type: 'message', message, photo: null };
}

export function buildTickWrite(done) {
  return { type: 'tick', target: PROGRESS_TARGET, done };
}

export function buildProofPhotoWrite(storageKey) {
  return {
    type: 'proofPhoto',
    target: PROGRESS_TARGET,
    photo: { fileName: 'photo.jpg', storageKey },
  };
}

export function buildContributionCommand(stars) {
  return {
    type: 'starCommand',
    request: {
      name: 'contributeStars',
      input: { groupId: 'group-1', rewardId: 'reward-1', stars },
    },
    title: 'Theme park',
    subjectIds: ['reward-1'],
  };
}
