rules_version = '2';

// A client writes only its own profile, payout methods, tickets and `readAt`.
// The server writes everything else. A path without a rule is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isOwner(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isVerified() {
      return isSignedIn() && request.auth.token.get('email_verified', false) == true;
    }

    function isOperator() {
      return isVerified() && exists(/databases/$(database)/documents/operators/$(request.auth.uid));
    }

    // Someone who registered another person's address keeps an unverified ID token for up to an
    // hour after that person claims the user with a magic link.
    function isVerifiedOwner(userId) {
      return isOwner(userId) && isVerified();
    }

    // An ID token outlives its revocation by an hour, so writes also check for a deletion request.
    function isWritingOwner(userId) {
      return isVerifiedOwner(userId)
        && get(/databases/$(database)/documents/users/$(userId)).data.deletionRequestedAt == null;
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    // The tolerance of one day admits a phone with a wrong clock.
    function isCurrentTime(value) {
      return value is int && math.abs(value - request.time.toMillis()) <= 24 * 60 * 60 * 1000;
    }

    // True if the same commit advances the user's counter of `collectionName` for `documentId`.
    function isCountedWrite(collectionName, documentId) {
      let counter = getAfter(
        /databases/$(database)/documents/users/$(request.auth.uid)/writeCounters/$(collectionName)
      ).data;
      return counter.committedAt == request.time && documentId in counter.documentIds;
    }

    // Limits the rate of a user's commits to one collection. A commit either adds 1 to the count
    // of the current window, or starts a new window once the current one is 60 s old.
    match /users/{userId}/writeCounters/{collectionName} {
      // A commit may make 20 document access calls, and Firestore does not guarantee to cache
      // repeated ones. Each notification makes 2, and the counter up to 2.
      function getLimits() {
        return {
          'users': { 'commitsPerWindow': 60, 'documentsPerCommit': 1 },
          'payoutMethods': { 'commitsPerWindow': 30, 'documentsPerCommit': 1 },
          'notifications': { 'commitsPerWindow': 120, 'documentsPerCommit': 9 },
          'tickets': { 'commitsPerWindow': 1, 'documentsPerCommit': 1 }
        }[collectionName];
      }

      function isValidCounter(counter) {
        let maxDocumentCount = getLimits().documentsPerCommit;
        let maxIdLength = 200;
        return hasExactFields(counter, [
            'windowStartedAt', 'commitCount', 'committedAt', 'documentIds'
          ])
          && counter.committedAt == request.time
          && counter.documentIds.size() <= maxDocumentCount
          && counter.documentIds.join('').size() <= maxDocumentCount * maxIdLength;
      }

      function isWindowFull() {
        return resource.data.commitCount >= getLimits().commitsPerWindow;
      }

      function canStartWindow() {
        return resource == null
          || request.time >= resource.data.windowStartedAt + duration.value(60, 's');
      }

      function startsWindow(counter) {
        return counter.windowStartedAt == request.time && counter.commitCount == 1;
      }

      function continuesWindow(counter) {
        return counter.windowStartedAt == resource.data.windowStartedAt
          && counter.commitCount == resource.data.commitCount + 1;
      }

      allow create, update: if isWritingOwner(userId)
        && isValidCounter(request.resource.data)
        && startsWindow(request.resource.data)
        && canStartWindow();
      allow update: if isWritingOwner(userId)
        && isValidCounter(request.resource.data)
        && continuesWindow(request.resource.data)
        && !isWindowFull();
      // A denial carries no reason, so the app asks whether the limit is reached with this read.
      allow get: if isVerifiedOwner(userId) && !canStartWindow() && isWindowFull();
    }

    match /users/{userId} {
      function hasValidPreferences(profile) {
        return isText(profile.alias, 3, 20)
          && profile.alias.matches('[^@\\p{Cc}]+')
          && isText(profile.aliasSearchKey, 3, 40)
          && profile.country.matches('[A-Z]{2}')
          && profile.showOnLeaderboard is bool
          && profile.mutedNotificationTypes is list
          && profile.mutedNotificationTypes.size() <= 6
          && profile.mutedNotificationTypes.hasOnly([
            'phase_passed', 'account_failed', 'account_ready', 'payout_status', 'ticket_reply',
            'rule_warning'
          ]);
      }

      function isNewProfile(profile) {
        return hasExactFields(profile, [
            'id', 'email', 'alias', 'aliasSearchKey', 'country', 'isAdultConfirmed',
            'showOnLeaderboard', 'mutedNotificationTypes', 'createdAt', 'deletionRequestedAt'
          ])
          && profile.id == userId
          && profile.email == request.auth.token.email
          && profile.isAdultConfirmed == true
          && profile.deletionRequestedAt == null
          && isCurrentTime(profile.createdAt);
      }

      allow read: if isOwner(userId) || isOperator();
      // Sign-up writes the profile before the e-mail address is verified.
      allow create: if isOwner(userId)
        && isNewProfile(request.resource.data)
        && hasValidPreferences(request.resource.data);
      allow update: if isWritingOwner(userId)
        && changesOnly([
          'alias', 'aliasSearchKey', 'country', 'showOnLeaderboard', 'mutedNotificationTypes'
        ])
        && hasValidPreferences(request.resource.data)
        && isCountedWrite('users', userId);
    }

    // Rules check patterns only. `requestPayout` verifies the checksums.
    match /payoutMethods/{methodId} {
      function isBankMethod(method) {
        return method.kind == 'bank'
          && hasExactFields(method, [
            'id', 'userId', 'createdAt', 'label', 'kind', 'bankName', 'accountHolder', 'iban',
            'accountNumber', 'swift'
          ])
          && isText(method.bankName, 1, 80)
          && isText(method.accountHolder, 1, 80)
          && (method.swift == null || method.swift.matches('[A-Z0-9]{8}([A-Z0-9]{3})?'))
          && (method.iban == null
            ? method.swift != null && method.accountNumber.matches('[A-Z0-9]{4,34}')
            : method.accountNumber == null && method.iban.matches('[A-Z]{2}[0-9]{2}[A-Z0-9]{11,30}'));
      }

      function isCryptoMethod(method) {
        let addressPatterns = {
          'USDT-TRC20': 'T[1-9A-HJ-NP-Za-km-z]{33}',
          'USDT-ERC20': '0x[0-9a-fA-F]{40}',
          'BTC': '[13][1-9A-HJ-NP-Za-km-z]{25,34}|bc1[a-z0-9]{39,59}'
        };
        return method.kind == 'crypto'
          && hasExactFields(method, [
            'id', 'userId', 'createdAt', 'label', 'kind', 'network', 'walletAddress'
          ])
          && method.walletAddress.matches(addressPatterns[method.network]);
      }

      // Ten possible ids limit a user to ten methods.
      function isValidMethod(method) {
        return methodId.matches(request.auth.uid + '_[0-9]')
          && method.id == methodId
          && method.userId == request.auth.uid
          && method.createdAt is int
          && isText(method.label, 1, 40)
          && (isBankMethod(method) || isCryptoMethod(method));
      }

      allow read: if isVerifiedOwner(resource.data.userId);
      allow create: if isWritingOwner(request.resource.data.userId)
        && isValidMethod(request.resource.data)
        && isCountedWrite('payoutMethods', methodId);
      // A fixed `createdAt` stops a new method from replacing one that another device added.
      allow update: if isWritingOwner(resource.data.userId)
        && isValidMethod(request.resource.data)
        && request.resource.data.createdAt == resource.data.createdAt
        && isCountedWrite('payoutMethods', methodId);
      allow delete: if isWritingOwner(resource.data.userId)
        && isCountedWrite('payoutMethods', methodId);
    }

    match /tickets/{ticketId} {
      // The id must pass the callables' `idSchema`, or nobody could answer or close the ticket.
      // Ids with an underscore are reserved for the tickets that the server creates.
      function isNewTicket(ticket) {
        return ticketId.matches('[A-Za-z0-9][A-Za-z0-9-]{19,63}')
          && hasExactFields(ticket, [
            'id', 'userId', 'subject', 'message', 'hasAttachment', 'breachReference', 'status',
            'replies', 'createdAt', 'updatedAt'
          ])
          && ticket.id == ticketId
          && isText(ticket.subject, 1, 120)
          && isText(ticket.message, 1, 2000)
          && ticket.hasAttachment is bool
          && ticket.breachReference == null
          && ticket.status == 'open'
          && ticket.replies == []
          && isCurrentTime(ticket.createdAt)
          && ticket.updatedAt == ticket.createdAt;
      }

      allow read: if isVerifiedOwner(resource.data.userId) || isOperator();
      allow create: if isWritingOwner(request.resource.data.userId)
        && isNewTicket(request.resource.data)
        && isCountedWrite('tickets', ticketId);
    }

    match /ticketAttachments/{ticketId} {
      // 933,336 Base64 characters hold 700 KB, and "/9j/" encodes the JPEG signature.
      function isValidAttachment(attachment) {
        let ticket = getAfter(/databases/$(database)/documents/tickets/$(ticketId)).data;
        return hasExactFields(attachment, ['userId', 'jpegBase64'])
          && isText(attachment.jpegBase64, 4, 933336)
          && attachment.jpegBase64[0:4] == '/9j/'
          && ticket.userId == attachment.userId
          && ticket.hasAttachment;
      }

      allow read: if isVerifiedOwner(resource.data.userId) || isOperator();
      allow create: if isWritingOwner(request.resource.data.userId)
        && isValidAttachment(request.resource.data);
    }

    match /notifications/{notificationId} {
      allow read: if isVerifiedOwner(resource.data.userId);
      allow update: if isWritingOwner(resource.data.userId)
        && changesOnly(['readAt'])
        && isCurrentTime(request.resource.data.readAt)
        && isCountedWrite('notifications', notificationId);
    }

    match /orders/{orderId} {
      allow read: if isVerifiedOwner(resource.data.userId) || isOperator();
    }

    match /payouts/{payoutId} {
      allow read: if isVerifiedOwner(resource.data.userId) || isOperator();
    }

    match /accounts/{accountId} {
      allow read: if isVerifiedOwner(resource.data.userId) || isOperator();

      match /{historyCollection}/{documentId} {
        allow read: if historyCollection in [
            'phaseRecords', 'trades', 'equityPoints', 'balanceOperations', 'breaches'
          ]
          && (isVerifiedOwner(get(/databases/$(database)/documents/accounts/$(accountId)).data.userId)
            || isOperator());
      }
    }

    match /products/{productId} {
      allow read: if isSignedIn();
    }

    match /exchangeRates/{currency} {
      allow read: if isSignedIn();
    }

    match /syncShards/{shardIndex} {
      allow read: if isSignedIn();
    }

    // Sign-up links to the terms and the privacy policy.
    match /documents/{key} {
      allow read: if true;

      match /versions/{version} {
        allow read: if isOperator();
      }
    }

    match /auditLog/{entryId} {
      allow read: if isOperator();
    }

    match /outbox/{entryId} {
      allow read: if isOperator();
    }

    match /syncErrors/{errorId} {
      allow read: if isOperator();
    }

    match /operators/{userId} {
      allow read: if isOperator();
    }
  }
}
