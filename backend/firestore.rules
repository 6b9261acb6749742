rules_version = '2';

// Whatever no rule allows is denied: every delete, every write outside the five owner-written
// collections, and every read of system/private and of the top-level lookup collections.
service cloud.firestore {
  match /databases/{database}/documents {
    match /tenants/{tenantId} {

      // ---- Session ----

      function hasTenantClaim() {
        return request.auth != null && request.auth.token.get('tenantId', null) == tenantId;
      }

      // A token stays valid for an hour, so the member and tenant documents have the last word.
      function isMember() {
        return hasTenantClaim()
          && isCurrentSession(get(/databases/$(database)/documents/tenants/$(tenantId)/members/$(request.auth.uid)).data)
          && get(/databases/$(database)/documents/tenants/$(tenantId)).data.deletionDueAt == null;
      }

      function isCurrentSession(member) {
        return member.active
          && member.role == request.auth.token.role
          && member.sessionsValidAfter <= request.auth.token.auth_time;
      }

      function hasRole(roles) {
        return request.auth.token.role in roles;
      }

      function canReadOwned(ownerField) {
        return isMember()
          && (hasRole(['Admin', 'Manager']) || resource.data[ownerField] == request.auth.uid);
      }

      // ---- Owner writes ----

      function getChangedKeys() {
        return request.resource.data.diff(resource.data).affectedKeys();
      }

      function isStampedByCaller() {
        return request.resource.data.updatedBy == request.auth.uid
          && request.resource.data.updatedAt == request.time;
      }

      function isOwnerCreate(ownerField, allowedKeys) {
        let record = request.resource.data;
        let metadataKeys = [ownerField, 'tenantId', 'createdAt', 'updatedAt', 'updatedBy', 'version'];
        return isMember()
          && isStampedByCaller()
          && record.keys().hasOnly(allowedKeys.concat(metadataKeys))
          && record[ownerField] == request.auth.uid
          && record.tenantId == tenantId
          && record.createdAt == request.time
          && record.version == 1;
      }

      function isOwnerUpdate(ownerField, editableKeys) {
        return isMember()
          && isStampedByCaller()
          && resource.data[ownerField] == request.auth.uid
          && getChangedKeys().hasOnly(editableKeys.concat(['updatedAt', 'updatedBy', 'version']))
          && request.resource.data.version == resource.data.version + 1;
      }

      function isText(value, minLength, maxLength) {
        return value is string && value.size() >= minLength && value.size() <= maxLength;
      }

      function isList(value, maxSize) {
        return value is list && value.size() <= maxSize;
      }

      function isDecimal(value) {
        return value is string && value.matches('[0-9]{1,12}([.][0-9]{1,3})?');
      }

      function hasValidContact(record) {
        return isText(record.company, 1, 120)
          && isText(record.contactName, 0, 120)
          && isText(record.email, 0, 254)
          && isText(record.phone, 0, 40)
          && record.country.matches('[A-Z]{2}')
          && isText(record.searchKey, 0, 500)
          && isList(record.searchTokens, 2000);
      }

      // ---- Company ----

      allow get: if isMember();

      match /members/{userId} {
        allow read: if isMember();
        // The app learns of a role change or deactivation by listening to the user's own document.
        allow get: if hasTenantClaim() && request.auth.uid == userId;

        match /receipts/{operationId} {
          allow get: if isMember() && request.auth.uid == userId;
          allow create: if isMember()
            && request.auth.uid == userId
            && request.resource.data == { 'createdAt': request.time };
        }
      }

      match /invitations/{id} { allow read: if isMember() && hasRole(['Admin']); }

      // ---- Owner-written records ----

      match /leads/{id} {
        function getEditableKeys() {
          return ['company', 'contactName', 'email', 'phone', 'country', 'grades', 'notes',
            'status', 'lostReason', 'closedAt', 'searchKey', 'searchTokens'];
        }

        function isValidLead(lead) {
          return hasValidContact(lead)
            && isList(lead.grades, 10)
            && isText(lead.grades.join(''), 0, 600)
            && isText(lead.notes, 0, 4000)
            && lead.status in ['New', 'Contacted', 'Qualified', 'Quoted', 'Won', 'Lost']
            && isText(lead.lostReason, lead.status == 'Lost' ? 1 : 0, 300);
        }

        function hasCurrentClosedAt(lead) {
          return lead.closedAt == (lead.status in ['Won', 'Lost'] ? request.time : null);
        }

        allow read: if canReadOwned('ownerId');
        allow create: if isOwnerCreate('ownerId', getEditableKeys().concat(['customerId']))
          && isValidLead(request.resource.data)
          && hasCurrentClosedAt(request.resource.data)
          && request.resource.data.customerId == null;
        allow update: if isOwnerUpdate('ownerId', getEditableKeys())
          && isValidLead(request.resource.data)
          && (!getChangedKeys().hasAny(['status', 'closedAt']) || hasCurrentClosedAt(request.resource.data));
      }

      match /customers/{id} { allow read: if canReadOwned('ownerId'); }
      match /notes/{id} { allow read: if canReadOwned('ownerId'); }
      match /tasks/{id} { allow read: if canReadOwned('assigneeId'); }

      match /offers/{id} {
        function getEditableKeys() {
          return ['title', 'description', 'grade', 'tonnes', 'port', 'incoterm', 'price',
            'currency', 'photos', 'isPublic'];
        }

        function isValidOffer(offer) {
          return isText(offer.title, 1, 120)
            && isText(offer.description, 0, 2000)
            && isText(offer.grade, 1, 60)
            && isDecimal(offer.tonnes)
            && isText(offer.port, 1, 80)
            && offer.incoterm.matches('([A-Z]{3})?')
            && (offer.price == null || isDecimal(offer.price))
            && offer.currency.matches('[A-Z]{3}')
            && isList(offer.photos, 10)
            && isText(offer.photos.join(''), 0, 5000)
            && offer.isPublic is bool;
        }

        allow read: if canReadOwned('ownerId');
        allow create: if isOwnerCreate('ownerId', getEditableKeys().concat(['slug']))
          && isValidOffer(request.resource.data)
          && request.resource.data.slug == null;
        allow update: if isOwnerUpdate('ownerId', getEditableKeys())
          && isValidOffer(request.resource.data);
      }

      // ---- Server-written records ----

      match /grades/{id} { allow read: if isMember(); }
      match /priceQuotes/{id} { allow read: if isMember(); }
      match /priceEntries/{id} { allow read: if isMember(); }
      match /exchangeRates/{id} { allow read: if isMember(); }
      match /commissionMonths/{id} { allow read: if isMember(); }
      match /scoreWeights/{id} { allow read: if isMember(); }

      match /quotations/{id} { allow read: if canReadOwned('traderId'); }
      match /contracts/{id} { allow read: if canReadOwned('traderId'); }
      match /shipments/{id} { allow read: if canReadOwned('traderId'); }
      match /receivables/{id} { allow read: if canReadOwned('traderId'); }
      match /payments/{id} { allow read: if canReadOwned('traderId'); }
      match /creditNotes/{id} { allow read: if canReadOwned('traderId'); }
      match /commissionPolicies/{id} { allow read: if canReadOwned('traderId'); }
      match /commissionLines/{id} { allow read: if canReadOwned('traderId'); }
      match /commissionPayouts/{id} { allow read: if canReadOwned('traderId'); }

      match /system/logs {
        match /activities/{id} { allow read: if canReadOwned('ownerId'); }
        match /emailLogs/{id} { allow read: if canReadOwned('senderId'); }
        match /auditEntries/{id} { allow read: if isMember() && hasRole(['Admin', 'Manager']); }
        match /notifications/{id} {
          allow read: if isMember() && resource.data.recipientId == request.auth.uid;
        }
      }
    }
  }
}
