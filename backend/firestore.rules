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

      // A token stays valid for an hour, so the member and tenant documents take precedence.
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

      function isOwnerCreate(id, ownerField, allowedKeys) {
        let record = request.resource.data;
        let metadataKeys = [ownerField, 'tenantId', 'createdAt', 'updatedAt', 'updatedBy', 'version'];
        return isMember()
          && isStampedByCaller()
          && isId(id)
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

      // The pattern of `idSchema`. No command could edit, reassign or delete a record with another id.
      function isId(value) {
        return value.matches('[A-Za-z0-9_-]{1,128}') && !value.matches('__.*');
      }

      // `join` converts numbers and booleans to text, so the list must also survive a round trip.
      function isTextList(value, maxSize, maxTotalLength) {
        return value is list
          && value.size() <= maxSize
          && value.join('').size() <= maxTotalLength
          && (value.size() == 0 || value.join('\n').split('\n') == value);
      }

      function isDecimal(value) {
        return value is string && value.matches('[0-9]{1,12}([.][0-9]{1,3})?');
      }

      function hasValidContact(record) {
        return isText(record.company, 1, 120)
          && isText(record.contactName, 0, 120)
          && isText(record.email, 0, 254)
          && record.email.matches("([A-Za-z0-9_'+.-]+@[A-Za-z0-9.-]+)?")
          && isText(record.phone, 0, 40)
          && record.country.matches('[A-Z]{2}')
          && isText(record.searchKey, 0, 500)
          && isTextList(record.searchTokens, 2000, 150000);
      }

      function getLinkedPath(linkedType, id) {
        let collections = { 'Lead': 'leads', 'Customer': 'customers', 'Contract': 'contracts' };
        return /databases/$(database)/documents/tenants/$(tenantId)/$(collections[linkedType])/$(id);
      }

      // The evaluation fails, which denies the write, when the linked record does not exist.
      function getLinkedOwnerId(record) {
        let ownerField = record.linkedType == 'Contract' ? 'traderId' : 'ownerId';
        return get(getLinkedPath(record.linkedType, record.linkedId)).data[ownerField];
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

      // A lead and a customer with the same id are one buyer, so only conversion may pair them.
      match /leads/{id} {
        function getEditableKeys() {
          return ['company', 'contactName', 'email', 'phone', 'country', 'grades', 'notes',
            'status', 'lostReason', 'closedAt', 'searchKey', 'searchTokens'];
        }

        function isValidLead(lead) {
          return hasValidContact(lead)
            && isTextList(lead.grades, 10, 600)
            && isText(lead.notes, 0, 4000)
            && lead.status in ['New', 'Contacted', 'Qualified', 'Quoted', 'Won', 'Lost']
            && isText(lead.lostReason, lead.status == 'Lost' ? 1 : 0, 300);
        }

        function hasCurrentClosedAt(lead) {
          return lead.closedAt == (lead.status in ['Won', 'Lost'] ? request.time : null);
        }

        allow read: if canReadOwned('ownerId');
        allow create: if isOwnerCreate(id, 'ownerId', getEditableKeys().concat(['customerId']))
          && isValidLead(request.resource.data)
          && hasCurrentClosedAt(request.resource.data)
          && request.resource.data.customerId == null
          && !exists(getLinkedPath('Customer', id));
        allow update: if isOwnerUpdate('ownerId', getEditableKeys())
          && isValidLead(request.resource.data)
          && (!getChangedKeys().hasAny(['status', 'closedAt']) || hasCurrentClosedAt(request.resource.data));
      }

      match /customers/{id} {
        function getEditableKeys() {
          return ['company', 'contactName', 'email', 'phone', 'country', 'address', 'searchKey',
            'searchTokens'];
        }

        function isValidCustomer(customer) {
          return hasValidContact(customer) && isText(customer.address, 0, 500);
        }

        allow read: if canReadOwned('ownerId');
        allow create: if isOwnerCreate(id, 'ownerId', getEditableKeys().concat(['leadId', 'kycStatus']))
          && isValidCustomer(request.resource.data)
          && request.resource.data.leadId == null
          && request.resource.data.kycStatus == 'NotStarted'
          && !exists(getLinkedPath('Lead', id));
        allow update: if isOwnerUpdate('ownerId', getEditableKeys())
          && isValidCustomer(request.resource.data);
      }

      match /notes/{id} {
        function isValidOwnNote(note) {
          return note.authorId == request.auth.uid && isId(note.linkedId) && isText(note.text, 1, 4000);
        }

        allow read: if canReadOwned('ownerId');
        allow create: if isOwnerCreate(id, 'ownerId', ['authorId', 'linkedType', 'linkedId', 'text'])
          && isValidOwnNote(request.resource.data)
          && request.resource.data.linkedType in ['Lead', 'Customer']
          && getLinkedOwnerId(request.resource.data) == request.auth.uid;
        allow update: if isOwnerUpdate('ownerId', ['text'])
          && isValidOwnNote(request.resource.data);
      }

      match /tasks/{id} {
        function getEditableKeys() {
          return ['title', 'dueAt', 'done', 'completedAt', 'isReminderPending', 'linkedType',
            'linkedId', 'linkedLabel'];
        }

        function isValidTask(task) {
          return isText(task.title, 1, 200)
            && isText(task.linkedLabel, 0, 200)
            && task.dueAt >= timestamp.date(1999, 12, 31)
            && task.dueAt < timestamp.date(2100, 1, 2)
            && (task.linkedId == null || isId(task.linkedId))
            && task.done is bool
            && task.isReminderPending is bool;
        }

        function hasAccessibleLink(task) {
          return task.linkedType == null
            ? task.linkedId == null
            : (hasRole(['Admin', 'Manager'])
              ? exists(getLinkedPath(task.linkedType, task.linkedId))
              : getLinkedOwnerId(task) == request.auth.uid);
        }

        function hasCurrentCompletedAt(task) {
          return task.completedAt == (task.done ? request.time : null);
        }

        // Completing cancels the reminder and moving dueAt schedules it. Reopening may do either.
        function hasValidReminderChange(task) {
          return task.done || getChangedKeys().hasAny(['dueAt'])
            ? task.isReminderPending == !task.done
            : resource.data.done || !getChangedKeys().hasAny(['isReminderPending']);
        }

        allow read: if canReadOwned('assigneeId');
        allow create: if isOwnerCreate(id, 'assigneeId', getEditableKeys())
          && isValidTask(request.resource.data)
          && !request.resource.data.done
          && request.resource.data.completedAt == null
          && request.resource.data.isReminderPending
          && hasAccessibleLink(request.resource.data);
        allow update: if isOwnerUpdate('assigneeId', getEditableKeys())
          && isValidTask(request.resource.data)
          && hasValidReminderChange(request.resource.data)
          && (!getChangedKeys().hasAny(['done', 'completedAt']) || hasCurrentCompletedAt(request.resource.data))
          && (!getChangedKeys().hasAny(['linkedType', 'linkedId']) || hasAccessibleLink(request.resource.data));
      }

      match /offers/{id} {
        function getEditableKeys() {
          return ['title', 'description', 'grade', 'tonnes', 'port', 'incoterm', 'price',
            'currency', 'photos', 'contactPhone', 'isPublic'];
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
            && isTextList(offer.photos, 10, 5000)
            && isText(offer.contactPhone, 0, 40)
            && offer.isPublic is bool;
        }

        allow read: if canReadOwned('ownerId');
        allow create: if isOwnerCreate(id, 'ownerId', getEditableKeys().concat(['slug']))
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
