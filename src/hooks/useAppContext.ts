import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppAdapters } from '../adapters';
import type { SessionService } from '../services/auth/sessionService';
import type { SessionState } from '../stores/sessionStore';

export interface AppContextValue {
  adapters: AppAdapters;
  sessionService: SessionService;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext has no provider');
  return value;
}

export function useAdapters(): AppAdapters {
  return useAppContext().adapters;
}

export function useSessionService(): SessionService {
  return useAppContext().sessionService;
}

export function useSessionState(): SessionState {
  return useStore(useSessionService().store);
}
