rules_version = '2';

// Whatever is not allowed here is denied. Clients write only their own profile, progress, messages,
// reminders, read marks and read flags; commands write everything else. The limits repeat those in
// domain/, and tests/rules checks them against its constants.
service cloud.firestore {
  match /databases/{database}/documents {
    function getDocument(collectionName, documentId) {
      return get(/databases/$(database)/documents/$(collectionName)/$(documentId)).data;
    }

    // The caller

    function isSignedIn() {
      return request.auth != null;
    }

    // An ID token stays valid for up to an hour after its session is revoked or its account is
    // deleted. `document` is the caller's revocation, or a membership, which holds a copy.
    // `authenticatedAt` is equal to getAuthenticatedAt.
    function isSessionValid(document) {
      let authenticatedAt = request.auth.token.get('pairedAt', request.auth.token.auth_time * 1000);
      return !('sessionsRevokedAt' in document)
        || authenticatedAt >= document.sessionsRevokedAt.toMillis();
    }

    function isCaller(userId) {
      return isSignedIn()
        && request.auth.uid == userId
        && (!exists(/databases/$(database)/documents/sessionRevocations/$(request.auth.uid))
          || isSessionValid(getDocument('sessionRevocations', request.auth.uid)));
    }

    function getMembership(groupId) {
      return getDocument('memberships', groupId + '_' + request.auth.uid);
    }

    function isMember(groupId) {
      return isSignedIn()
        && getMembership(groupId).status == 'active'
        && isSessionValid(getMembership(groupId));
    }

    function isAdmin(groupId) {
      return isMember(groupId) && getMembership(groupId).role in ['creator', 'admin'];
    }

    // A document written while deleteGroup runs would outlive its group.
    function canWriteInGroup(groupId) {
      return isId(groupId) && isMember(groupId) && !getDocument('groups', groupId).isDeleting;
    }

    // Lets a client tell "deleted" from "denied". It reveals whether an id is in use, so it is
    // allowed without a further condition only where ids are random.
    function isMissingDocument() {
      return isSignedIn() && resource == null;
    }

    // Values

    function hasExactFields(data, fieldNames) {
      return data.keys().hasAll(fieldNames) && data.keys().hasOnly(fieldNames);
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    // Equal to idSchema, so that a command can name every document that a client has written.
    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,200}') && !value.matches('__.*');
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isReminderOffset(value) {
      return value is int && value >= 0 && value <= 365 * 24 * 60;
    }

    function isInGroup(collectionName, documentId, groupId) {
      return isId(documentId) && getDocument(collectionName, documentId).groupId == groupId;
    }

    // A storage key is `prefixSegments` and a photo id, joined with dots.
    function isStorageKey(value, prefixSegments) {
      return value is string && value.matches(prefixSegments.join('[.]') + '[.][A-Za-z0-9_-]{1,200}');
    }

    // Documents that the operator writes

    // An unsupported build may be unable to sign in, so this needs no login.
    match /buildRequirements/{platform} {
      allow get: if true;
    }

    // Documents of one user

    match /users/{userId} {
      // Rules cannot loop, so the entries are checked as one string.
      function isUserIdList(value, maxCount) {
        return value is list
          && value.size() <= maxCount
          && (value.size() == 0 || (
            value.join(',').split(',') == value
            && (value.join(',') + ',').matches('([A-Za-z0-9_-]{1,128},)+')
          ));
      }

      function isCategoryList(value) {
        return value is list
          && value.size() == value.toSet().size()
          && value.hasOnly(['approvals', 'tasks', 'rewards', 'members', 'chat']);
      }

      function isMinuteOfDay(value) {
        return value is int && value >= 0 && value < 24 * 60;
      }

      function isQuietHours(value) {
        return value is map
          && hasExactFields(value, ['startMinute', 'endMinute'])
          && isMinuteOfDay(value.startMinute)
          && isMinuteOfDay(value.endMinute);
      }

      function hasValidSettings(user) {
        return (user.get('pushToken', null) == null || isText(user.pushToken, 512))
          && isUserIdList(user.get('blockedUserIds', []), 200)
          && isCategoryList(user.get('mutedCategories', []))
          && (user.get('defaultReminderMinutes', null) == null
            || isReminderOffset(user.defaultReminderMinutes))
          && (user.get('quietHours', null) == null || isQuietHours(user.quietHours));
      }

      function isInvisible(text) {
        return text.matches('[\\p{Z}\\p{Cc}\\p{Cf}\\x{2800}\\x{3164}]*');
      }

      // Includes the direction overrides, embeddings and isolates, which reorder the text after them.
      function hasControlCharacter(text) {
        return !text.matches('[^\\p{Cc}\\x{2028}-\\x{202E}\\x{2066}-\\x{2069}]*');
      }

      function isValidNewUser(user) {
        return user.keys().hasOnly([
            'displayName', 'email', 'createdAt', 'pushToken', 'blockedUserIds', 'mutedCategories'
          ])
          && isText(user.displayName, 40)
          && !isInvisible(user.displayName)
          && !hasControlCharacter(user.displayName)
          && user.email == request.auth.token.email
          && user.createdAt == request.time
          && hasValidSettings(user);
      }

      allow get: if isCaller(userId);
      allow create: if isCaller(userId) && isValidNewUser(request.resource.data);
      // The setDisplayName command changes the name, together with its copy in each membership.
      allow update: if isCaller(userId)
        && changesOnly([
          'pushToken', 'blockedUserIds', 'mutedCategories', 'defaultReminderMinutes', 'quietHours'
        ])
        && hasValidSettings(request.resource.data);
    }

    // A revoked session may read this too, to learn that it has ended and why.
    match /sessionRevocations/{userId} {
      allow get: if isSignedIn() && request.auth.uid == userId;
    }

    match /entitlements/{userId} {
      allow get: if isCaller(userId);
    }

    match /readMarks/{readMarksId} {
      function isValidReadMarks(marks) {
        return hasExactFields(marks, ['userId', 'groupId', 'groupReadTime', 'channelReadTimes'])
          && isCaller(marks.userId)
          && canWriteInGroup(marks.groupId)
          && readMarksId == marks.userId + '_' + marks.groupId
          && marks.groupReadTime is number
          && marks.channelReadTimes is map
          && marks.channelReadTimes.size() <= 200;
      }

      allow read: if isCaller(resource.data.userId);
      allow get: if isMissingDocument() && readMarksId.matches(request.auth.uid + '_.+');
      allow create, update: if isValidReadMarks(request.resource.data);
    }

    match /notifications/{notificationId} {
      // Settling a subject deletes its notification, which an outbox may still be marking as read.
      allow get: if isMissingDocument() && notificationId.matches(request.auth.uid + '_.+');
      allow read: if isCaller(resource.data.userId);
      allow update: if isCaller(resource.data.userId)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /reminders/{reminderId} {
      function hasValidTarget(reminder) {
        let collectionNames = {
          'taskDeadline': 'tasks',
          'taskSeries': 'taskSeries',
          'rewardExpiry': 'rewards',
          'fulfillment': 'redemptions'
        };
        return reminder.targetType in collectionNames
          && isInGroup(collectionNames[reminder.targetType], reminder.targetId, reminder.groupId)
          && (reminder.targetType != 'fulfillment' || isAdmin(reminder.groupId));
      }

      function isValidReminder(reminder) {
        return hasExactFields(reminder, [
            'groupId', 'userId', 'targetType', 'targetId', 'offsetMinutes', 'repeat'
          ])
          && isCaller(reminder.userId)
          && isReminderOffset(reminder.offsetMinutes)
          && reminder.repeat in ['none', 'daily', 'weekly']
          && canWriteInGroup(reminder.groupId)
          && hasValidTarget(reminder);
      }

      allow read: if isCaller(resource.data.userId);
      allow create: if isId(reminderId) && isValidReminder(request.resource.data);
      allow update: if isCaller(resource.data.userId) && isValidReminder(request.resource.data);
      // A command may have deleted the reminder first.
      allow delete: if isMissingDocument() || isCaller(resource.data.userId);
    }

    // Documents of a group that a member writes

    match /progress/{progressId} {
      function hasConsistentIds(progress) {
        return isId(progress.taskId)
          && isId(progress.subtaskId)
          && progress.enrollmentId == progress.taskId + '_' + progress.userId
          && progressId == progress.enrollmentId + '_' + progress.subtaskId;
      }

      function isEnrolled(progress) {
        let enrollment = getDocument('enrollments', progress.enrollmentId);
        return enrollment.groupId == progress.groupId && enrollment.state in ['enrolled', 'missed'];
      }

      function hasValidPhotoKey(progress) {
        return progress.photoKey == null || isStorageKey(progress.photoKey, [
          'proof', progress.groupId, progress.userId, progress.taskId, progress.subtaskId
        ]);
      }

      function isValidProgress(progress) {
        return hasExactFields(progress, [
            'groupId', 'taskId', 'userId', 'enrollmentId', 'subtaskId', 'done', 'photoKey'
          ])
          && isCaller(progress.userId)
          && progress.done is bool
          && hasConsistentIds(progress)
          && canWriteInGroup(progress.groupId)
          && isEnrolled(progress)
          && hasValidPhotoKey(progress);
      }

      allow read: if isMember(resource.data.groupId);
      allow get: if isMissingDocument() && progressId.matches('.+_' + request.auth.uid + '_.+');
      allow create, update: if isValidProgress(request.resource.data);
    }

    match /messages/{messageId} {
      function hasValidChannel(message) {
        return (message.channelType == 'group' && message.channelId == message.groupId)
          || (message.channelType == 'task' && isInGroup('tasks', message.channelId, message.groupId));
      }

      function hasValidContent(message) {
        return isText(message.text, 1000) && (message.imageKey == null
          ? message.text.trim() != ''
          : isStorageKey(message.imageKey, ['chat', message.groupId, message.senderId]));
      }

      function isValidMessage(message) {
        return hasExactFields(message, [
            'groupId', 'channelType', 'channelId', 'senderId', 'text', 'imageKey', 'sentAt'
          ])
          && isCaller(message.senderId)
          && message.sentAt == request.time
          && canWriteInGroup(message.groupId)
          && hasValidChannel(message)
          && hasValidContent(message);
      }

      allow read: if isMember(resource.data.groupId);
      allow get: if isMissingDocument();
      // There is no delete rule: the removeMessage command also deletes the image.
      allow create: if isId(messageId) && isValidMessage(request.resource.data);
    }

    // Documents of a group that only commands write

    match /groups/{groupId} {
      allow get: if isMissingDocument() || isMember(groupId);
    }

    // A missing code is denied like any other, or codes could be guessed without a rate limit.
    match /inviteCodes/{inviteCode} {
      allow read: if isAdmin(resource.data.groupId);
    }

    match /memberships/{membershipId} {
      allow read: if isCaller(resource.data.userId) || isMember(resource.data.groupId);
    }

    match /tasks/{taskId} {
      allow read: if isMember(resource.data.groupId);
      allow get: if isMissingDocument();
    }

    match /taskSeries/{seriesId} {
      allow read: if isMember(resource.data.groupId);
      allow get: if isMissingDocument();
    }

    match /enrollments/{enrollmentId} {
      allow read: if isMember(resource.data.groupId);
      // The id is {taskId}_{userId}, so its absence tells who has not enrolled.
      allow get: if isMissingDocument()
        && isMember(getDocument('tasks', enrollmentId.split('_')[0]).groupId);
    }

    match /proofPhotos/{storageKey} {
      allow read: if isMember(resource.data.groupId);
    }

    match /rewards/{rewardId} {
      allow read: if isMember(resource.data.groupId);
      allow get: if isMissingDocument();
    }

    match /contributions/{contributionId} {
      allow read: if isMember(resource.data.groupId);
    }

    match /redemptions/{redemptionId} {
      allow read: if isMember(resource.data.groupId);
      allow get: if isMissingDocument();
    }

    match /memberStatistics/{statisticsId} {
      allow read: if isMember(resource.data.groupId);
    }

    match /ledger/{entryId} {
      allow read: if isMember(resource.data.groupId);
    }

    match /calendarExports/{exportId} {
      allow read: if isMember(resource.data.groupId);
    }
  }
}
