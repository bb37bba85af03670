import { useStore } from 'zustand';

import { useSession } from '../session/useSession';
import { type ActiveRecording, isActive } from './recorderState';

/** Selects a value of the active recording, whose state changes ten times a second. */
export function useRecording<T>(selectValue: (recording: ActiveRecording) => T): T | undefined {
  return useStore(useSession().recorder.state, state =>
    isActive(state) ? selectValue(state) : undefined
  );
}
