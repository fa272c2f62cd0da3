import { useNavigation } from '@react-navigation/native';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import {
  useLazyListChatSendersQuery,
  useResetDateOrderMutation,
  useSaveOwnSenderMutation,
} from '../../store/chatApi';
import { ChatOverview } from '../../usecases/chat/getChatOverview';
import { useMenu } from '../ui/useMenu';
import { DATE_ORDER_LABELS } from './DateOrderQuestion';

/** An export does not say whose phone it came from, so the user chooses their own name. */
export function useOwnSenderMenu({ item, ownSender }: ChatOverview): () => void {
  const showMenu = useMenu();
  const showOutcome = useOutcomeToast();
  const [listSenders] = useLazyListChatSendersQuery();
  const [saveOwnSender] = useSaveOwnSenderMutation();

  async function chooseOwnSender(): Promise<void> {
    const senders = await listSenders(item.id).unwrap();
    await showMenu({
      title: 'Which name is yours?',
      message: 'Your messages are shown on the right. This changes nothing in a report.',
      items: [...senders, null].map(sender => ({
        title: sender ?? 'None of these',
        isSelected: sender !== null && sender === ownSender,
        onPress: () =>
          showOutcome(saveOwnSender({ evidenceId: item.id, ownSender: sender }).unwrap()),
      })),
    });
  }
  return () => showOutcome(chooseOwnSender());
}

export function useChatMenu(overview: ChatOverview): () => void {
  const { item, summary, ownSender, dateOrder } = overview;
  const navigation = useNavigation();
  const showMenu = useMenu();
  const showOutcome = useOutcomeToast();
  const showOwnSenderMenu = useOwnSenderMenu(overview);
  const [resetDateOrder] = useResetDateOrderMutation();

  return () =>
    showMenu({
      title: item.title,
      items: [
        {
          icon: 'information-outline',
          title: 'File details',
          subtitle: 'Edit, share or delete this export',
          onPress: () => navigation.navigate('EvidenceViewer', { evidenceId: item.id }),
        },
        summary !== null && {
          icon: 'account-outline',
          title: 'Your name in this chat',
          subtitle: ownSender ?? 'Not chosen',
          onPress: showOwnSenderMenu,
        },
        summary !== null &&
          dateOrder !== null && {
            icon: 'calendar-edit-outline',
            title: 'Change date order',
            subtitle: DATE_ORDER_LABELS[dateOrder],
            onPress: () => showOutcome(resetDateOrder(item.id).unwrap()),
          },
      ],
    });
}
