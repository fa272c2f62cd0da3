import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { addIncomingFiles } from '../store/importSlice';
import { useAppDispatch } from './useAppStore';

/** Collects the files sent by "Open in Daybinder", also while the app is locked. */
export function useIncomingFiles(): void {
  const dispatch = useAppDispatch();
  const { pickers } = useServices();
  useEffect(
    () => pickers.subscribeToIncomingFiles(files => dispatch(addIncomingFiles(files))),
    [dispatch, pickers],
  );
}
