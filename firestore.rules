rules_version = '2';

// A path without a rule is closed to clients. The server's Admin SDK bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /federations/{federationId} {
      allow read;
    }

    match /announcements/{announcementId} {
      allow read;
    }

    match /events/{eventId} {
      allow read;
    }

    match /documents/{documentId} {
      allow read;

      match /textChunks/{chunkId} {
        allow read;
      }

      match /revisions/{revisionId} {
        allow read;
      }
    }

    match /status/{statusId} {
      allow read;
    }

    // The fields and limits are those of installRegistrationSchema in domain/install.ts.
    // A client cannot delete its install, because that would also remove the server's premium fields.
    match /installs/{uid} {
      allow get: if isOwner();

      allow create: if isOwner()
        && request.resource.data.keys().hasOnly(getClientFields())
        && isValidRegistration(request.resource.data);

      allow update: if isOwner()
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(getClientFields())
        && isValidRegistration(request.resource.data);

      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      function getClientFields() {
        return ['installId', 'pushToken', 'followedFederationIds', 'mutedTopics'];
      }

      function isValidRegistration(install) {
        return install.keys().hasAll(getClientFields())
          && isValidInstallId(install.installId)
          && isValidPushToken(install.pushToken)
          && isValidFollowList(install.followedFederationIds)
          && isValidTopicList(install.mutedTopics);
      }

      function isValidInstallId(installId) {
        return installId is string && installId.matches('(?i)[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
      }

      function isValidPushToken(pushToken) {
        return pushToken == null || (pushToken is string && pushToken.size() > 0 && pushToken.size() <= 256);
      }

      function isValidFollowList(ids) {
        return ids is list && ids.size() <= 200 && (ids.size() == 0 || hasOnlyValidIds(ids));
      }

      // Rules have no loops. The joined text splits back into the same list only if every item is a string
      // without a comma.
      function hasOnlyValidIds(ids) {
        let joinedIds = ids.join(',');
        return joinedIds.split(',') == ids && joinedIds.matches('[\\w-]{1,128}(,[\\w-]{1,128})*');
      }

      function isValidTopicList(topics) {
        let knownTopics = ['general', 'course', 'seminar', 'level', 'referee', 'documents'];
        return topics is list && topics.size() <= knownTopics.size() && topics.hasOnly(knownTopics);
      }
    }
  }
}
