import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { clearPendingLinks } from '../../../store/importSlice';
import { pickAndImportFiles } from '../../../store/importThunks';
import { IconTile } from '../../ui/IconTile';
import { useMenu } from '../../ui/useMenu';

const PICKER_OPTIONS = [
  {
    source: 'library',
    icon: 'image-multiple-outline',
    title: 'Photo/video from library',
    subtitle: 'Choose as many as you like',
  },
  {
    source: 'camera',
    icon: 'camera-outline',
    title: 'Take photo',
    subtitle: 'Saved here, not in your gallery',
  },
  {
    source: 'documents',
    icon: 'file-document-outline',
    title: 'Document/file',
    subtitle: 'PDFs, audio, chat exports and more',
  },
] as const;

/**
 * Returns a function that shows the Add sheet. With `onAdded`, the user stays on the calling
 * screen, which receives the ids of the items even when the app locked during the import.
 */
export function useAddEvidence(
  caseId: string,
  onAdded?: (evidenceIds: string[]) => void,
): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showMenu = useMenu();
  const routeKey = useRoute().key;
  const addedIds = useAppSelector(state => state.import.pendingLinks[routeKey]);
  const target = { caseId, linkingRouteKey: onAdded && routeKey };

  const deliverIds = useEffectEvent((evidenceIds: string[]) => {
    dispatch(clearPendingLinks(routeKey));
    onAdded?.(evidenceIds);
  });
  useEffect(() => {
    if (addedIds !== undefined) {
      deliverIds(addedIds);
    }
  }, [addedIds]);

  return () =>
    showMenu({
      title: 'Add evidence',
      message: 'Daybinder keeps its own copy of what you add.',
      items: [
        ...PICKER_OPTIONS.map(({ source, icon, ...labels }) => ({
          ...labels,
          leading: <IconTile icon={icon} />,
          onPress: () => dispatch(pickAndImportFiles(source, target)),
        })),
        {
          title: 'Paste text',
          subtitle: 'A message, email or note',
          leading: <IconTile icon="clipboard-outline" />,
          onPress: () => navigation.navigate('PasteText', target),
        },
      ],
    });
}
