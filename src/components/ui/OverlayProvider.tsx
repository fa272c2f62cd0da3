import { createContext, Fragment, ReactNode, useContext, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Shows what `render` returns until `close` is called, and resolves with the argument of `close`. */
type ShowPrompt = <Result>(
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

interface OverlayHost {
  /** Null `content` removes the layer. */
  setLayer(key: string, content: ReactNode): void;
  showPrompt: ShowPrompt;
}

type NodeMap = ReadonlyMap<string, ReactNode>;

const OverlayContext = createContext<OverlayHost | null>(null);

function withEntry(nodes: NodeMap, key: string, content: ReactNode): NodeMap {
  const updatedNodes = new Map(nodes).set(key, content);
  if (content === null) {
    updatedNodes.delete(key);
  }
  return updatedNodes;
}

/**
 * Draws sheets and dialogs above `children`. They are plain views, not native modals, so they
 * unmount with the rest of the tree when the app locks, and iOS can present a picker right after.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [layers, setLayers] = useState<NodeMap>(new Map());
  const [prompts, setPrompts] = useState<NodeMap>(new Map());
  const promptCount = useRef(0);

  const host = useMemo<OverlayHost>(
    () => ({
      setLayer: (key, content) => setLayers(current => withEntry(current, key, content)),
      showPrompt: render =>
        new Promise(resolve => {
          promptCount.current += 1;
          const key = String(promptCount.current);
          const content = render(result => {
            setPrompts(current => withEntry(current, key, null));
            resolve(result);
          });
          setPrompts(current => withEntry(current, key, content));
        }),
    }),
    [],
  );

  return (
    <OverlayContext value={host}>
      <View aria-hidden={layers.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      <PromptList prompts={prompts} />
      {[...layers].map(([key, content], index) => (
        <View
          key={key}
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          style={styles.layer}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

function PromptList({ prompts }: { prompts: NodeMap }): ReactNode {
  return [...prompts].map(([key, content]) => <Fragment key={key}>{content}</Fragment>);
}

export function useOverlayHost(): OverlayHost {
  const host = useContext(OverlayContext);
  if (host === null) {
    throw new Error('useOverlayHost was called outside OverlayProvider');
  }
  return host;
}

export function usePrompt(): ShowPrompt {
  return useOverlayHost().showPrompt;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
