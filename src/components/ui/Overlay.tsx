import { ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useOverlayHost } from './OverlayProvider';

interface OverlayProps {
  /** Called for Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/**
 * Renders `children` in a full-screen layer of the nearest OverlayProvider. They arrive there one
 * render late and outside the screen's contexts, so a text input's state belongs inside them.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  const { setLayer } = useOverlayHost();
  const key = useId();

  useBackButton(onClose);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayer(key, null);
  }, [key, setLayer]);
  useLayoutEffect(() => setLayer(key, children), [children, key, setLayer]);
  return null;
}
