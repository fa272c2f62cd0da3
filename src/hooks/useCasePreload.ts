import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Case } from '../types/case';

// About as many case cards as fit on a phone's screen.
const MAX_PRELOADED_CASE_COUNT = 3;
// Mounting views during a native transition would make it stutter.
const BACK_TRANSITION_DURATION_MS = 400;

/** Preloads the timelines of the leading `cases` whenever the calling screen has focus. */
export function useCasePreload(cases: Case[]): void {
  const navigation = useNavigation();
  const delayMsRef = useRef(0);

  useFocusEffect(
    useCallback(() => {
      const preloadedCaseIds = cases.slice(0, MAX_PRELOADED_CASE_COUNT).map(({ id }) => id);
      const timer = setTimeout(
        () => navigation.preload('CaseHome', { caseId: preloadedCaseIds[0], preloadedCaseIds }),
        delayMsRef.current,
      );
      // Only the first focus, after a launch or an unlock, comes without a transition.
      delayMsRef.current = BACK_TRANSITION_DURATION_MS;
      return () => clearTimeout(timer);
    }, [navigation, cases]),
  );
}
