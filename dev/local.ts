// Where the local backend is. The ports are those in firebase.json.
export const PROJECT_ID = 'demo-songtally';
export const API_KEY = 'local';
export const HOST = '127.0.0.1';
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, app: 8081, build: 8082 };

export const AUTH_URL = `http://${HOST}:${PORTS.auth}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
export const API_URL = `${FUNCTIONS_URL}/api`;
export const OFFICE_URL = `${FUNCTIONS_URL}/office`;

export const LOCAL_SETTINGS = {
  projectId: PROJECT_ID,
  apiKey: API_KEY,
  apiUrl: API_URL,
  authEmulatorUrl: AUTH_URL,
};
