rules_version = '2';

// The app reads rights data through the functions alone, so whatever is not named here is closed.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid && !resource.data.get('disabled', false);
      }

      function changesOnlyProfile(next) {
        return next.diff(resource.data).affectedKeys().hasOnly(['displayName', 'locale'])
          && next.displayName is string
          && next.displayName.trim().size() >= 1
          && next.displayName.size() <= 200
          && next.locale in ['en', 'it', 'es', 'fr', 'de'];
      }

      allow get: if isOwner();
      allow update: if isOwner() && changesOnlyProfile(request.resource.data);
    }
  }
}
