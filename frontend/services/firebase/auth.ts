import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import { throwAppError } from './errors';

export interface Credentials {
  email: string;
  password: string;
}

export interface AuthService {
  createAccount(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  signOut(): Promise<void>;
  /** Fetches a token that carries the latest custom claims. */
  refreshToken(): Promise<void>;
  subscribeToUser(listener: (userId: string | null) => void): () => void;
}

export function createAuthService(auth: Auth): AuthService {
  return {
    async createAccount({ email, password }) {
      await createUserWithEmailAndPassword(auth, email, password).catch(throwAppError);
    },
    async signIn({ email, password }) {
      await signInWithEmailAndPassword(auth, email, password).catch(throwAppError);
    },
    signOut: () => signOut(auth),
    async refreshToken() {
      await auth.currentUser?.getIdToken(true).catch(throwAppError);
    },
    subscribeToUser: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
