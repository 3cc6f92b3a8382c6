rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions make every write except an owner's own, below.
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

    function isAdministratorOf(data) {
      return isOfficerOf(data) && request.auth.token.isAdmin;
    }

    // For records of a supervisor's work.
    function isSupervisorOrOfficerOf(data) {
      return (hasUid(data.userId) && hasCurrentClaims()) || isOfficerOf(data);
    }

    function isInstant(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}[.][0-9]{3}Z');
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

    match /attendance/{scanId} {
      allow read: if isSupervisorOrOfficerOf(resource.data);
    }

    match /attendanceDays/{dayId} {
      allow read: if isSupervisorOrOfficerOf(resource.data);
    }

    match /auditLog/{entryId} {
      allow read: if isAdministratorOf(resource.data);
    }

    match /checklists/{version} {
      allow read: if hasCurrentClaims();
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

    // Rules cannot hide fields, so a supporter reads this copy and never the complaint.
    match /complaintSummaries/{complaintId} {
      allow get: if isCitizen() &&
        exists(/databases/$(database)/documents/supports/$(request.auth.uid + '_' + complaintId));
    }

    match /contractors/{contractorId} {
      allow read: if isCitizen() || hasCurrentClaims();
    }

    match /events/{eventId} {
      allow read: if isCitizen() || hasCurrentClaims();
    }

    match /feedback/{feedbackId} {
      allow read: if isAdministratorOf(resource.data);
    }

    match /holidays/{holidayId} {
      allow read: if hasCurrentClaims();
    }

    match /importProgress/{userId} {
      allow get: if hasUid(userId) && hasCurrentClaims();
    }

    match /inspections/{inspectionId} {
      allow read: if isOfficerOf(resource.data);
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId) && changesOnly(['readAt']) &&
        isInstant(request.resource.data.readAt);
    }

    match /postings/{postingId} {
      allow read: if isSupervisorOrOfficerOf(resource.data);
    }

    match /projects/{projectId} {
      allow read: if isCitizen() || hasCurrentClaims();
    }

    match /readiness/{areaId} {
      allow read: if isAdministratorOf(resource.data);
    }

    match /savedSchemes/{savedId} {
      allow read: if isCitizen() && hasUid(resource.data.userId);
      allow create, update: if isCitizen() && hasUid(request.resource.data.userId) &&
        savedId == request.auth.uid + '_' + request.resource.data.schemeId &&
        request.resource.data.keys().hasOnly(['userId', 'schemeId', 'savedAt']) &&
        isInstant(request.resource.data.savedAt) &&
        exists(/databases/$(database)/documents/schemes/$(request.resource.data.schemeId));
      // A repeated delete finds no document, and must still succeed.
      allow delete: if isCitizen() && (resource == null || hasUid(resource.data.userId));
    }

    match /schemes/{schemeId} {
      allow read: if true;
    }

    match /sites/{siteId} {
      allow read: if isOfficerOf(resource.data) ||
        (hasRole('supervisor') && resource.data.gpId == request.auth.token.gpId && hasCurrentClaims());
    }

    match /supports/{supportId} {
      allow read: if isCitizen() && hasUid(resource.data.citizenId);
    }

    match /users/{userId} {
      // The values of domain/schemes/eligibility.ts.
      function isEligibility(answers) {
        return answers.size() == 3 &&
          (answers.householdType == null || (answers.householdType.size() in [1, 2, 3, 4, 5, 6] &&
            answers.householdType.hasOnly(
              ['smallFarmer', 'otherFarmer', 'landlessLabourer', 'womanHeaded', 'disabledMember', 'other']))) &&
          answers.category in [null, 'sc', 'st', 'obc', 'general'] &&
          answers.incomeBand in [null, 'bpl', 'upTo15000', 'above15000'];
      }

      // No claim is checked: this document is how the app learns of a transfer or deactivation.
      allow get: if hasUid(userId);
      allow read: if resource.data.role == 'supervisor' && resource.data.isActive == true && isOfficerOf(resource.data);
      allow read: if resource.data.role in ['supervisor', 'vdo', 'bdo', 'ceo', 'smd'] && isAdministratorOf(resource.data);
      allow update: if isOwner(userId) && changesOnly(['language', 'pushEnabled', 'eligibility']) &&
        request.resource.data.language in ['hi', 'en'] && request.resource.data.pushEnabled is bool &&
        (!('eligibility' in request.resource.data) || (isCitizen() && isEligibility(request.resource.data.eligibility)));
    }
  }
}
