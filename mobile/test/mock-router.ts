/** For one screen without a navigator: `jest.mock('expo-router', () => jest.requireActual(…))`. */
import { useEffect, type EffectCallback } from 'react';

export const router = {
  back: jest.fn(),
  canGoBack: () => true,
  dismissTo: jest.fn(),
  navigate: jest.fn(),
  push: jest.fn(),
  replace: jest.fn(),
};

export const Stack = { Screen: () => null };

export const useLocalSearchParams = jest.fn(() => ({}));

export function useIsFocused(): boolean {
  return true;
}

export function useFocusEffect(effect: EffectCallback): void {
  useEffect(() => effect(), [effect]);
}
