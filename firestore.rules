rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions make every write except the two updates below.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasUid(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function hasRole(role) {
      return request.auth != null && request.auth.token.get('role', null) == role;
    }

    function getOwnUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isCitizen() {
      return request.auth != null && request.auth.token.firebase.sign_in_provider == 'anonymous';
    }

    function isActiveOfficial() {
      return request.auth != null && 'accessVersion' in request.auth.token && getOwnUser().isActive;
    }

    // An ID token outlives a transfer or deactivation by up to an hour, so its role and area count only
    // while its accessVersion equals that of the user document.
    function hasCurrentClaims() {
      return isActiveOfficial() && getOwnUser().accessVersion == request.auth.token.accessVersion;
    }

    // For personal documents. It accepts a stale token, so that an account edit fails no queued write.
    function isOwner(uid) {
      return hasUid(uid) && (isCitizen() || isActiveOfficial());
    }

    // A query satisfies this by filtering on the caller's own area field.
    function isOfficerOf(data) {
      return (
        hasRole('smd') ||
        (hasRole('ceo') && data.districtId == request.auth.token.districtId) ||
        (hasRole('bdo') && data.blockId == request.auth.token.blockId) ||
        (hasRole('vdo') && data.gpId == request.auth.token.gpId)
      ) && hasCurrentClaims();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    match /areas/{areaId} {
      allow read: if true;
    }

    match /areaStats/{statsId} {
      allow read: if isOfficerOf(resource.data);
      // An area has no document for a month without activity.
      allow get: if resource == null && hasCurrentClaims();
    }

    match /complaints/{complaintId} {
      // domain/complaints/access.ts states the same rule for functions.
      function canReadComplaint(complaint) {
        return (isCitizen() && hasUid(complaint.citizenId)) ||
          (hasRole('supervisor') && hasUid(complaint.assigneeId) && hasCurrentClaims()) ||
          isOfficerOf(complaint);
      }

      function getComplaintPath() {
        return /databases/$(database)/documents/complaints/$(complaintId);
      }

      allow read: if canReadComplaint(resource.data);
      // A citizen can open a queued complaint, and so listens to it and its events before they exist.
      allow get: if isCitizen() && resource == null;

      match /events/{eventId} {
        allow read: if canReadComplaint(get(getComplaintPath()).data);
        allow list: if isCitizen() && !exists(getComplaintPath());
      }
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId) && changesOnly(['readAt']) &&
        request.resource.data.readAt.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}[.][0-9]{3}Z');
    }

    match /postings/{postingId} {
      allow read: if (hasUid(resource.data.userId) && hasCurrentClaims()) || isOfficerOf(resource.data);
    }

    match /users/{userId} {
      // No claim is checked: this document is how the app learns of a transfer or deactivation.
      allow get: if hasUid(userId);
      allow read: if resource.data.role == 'supervisor' && resource.data.isActive == true && isOfficerOf(resource.data);
      allow update: if isOwner(userId) && changesOnly(['language', 'pushEnabled']) &&
        request.resource.data.language in ['hi', 'en'] && request.resource.data.pushEnabled is bool;
    }
  }
}
