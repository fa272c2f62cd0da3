import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { useLazyFindMessageIndexByDateQuery } from '../../store/chatApi';
import { ChatSummary } from '../../types/chat';
import { LocalDate } from '../../types/dates';
import { formatSentAt } from '../../utils/chatMessages';
import { DateTimePrompt } from '../ui/DateTimePrompt';
import { usePrompt } from '../ui/OverlayProvider';
import { useMenu } from '../ui/useMenu';

/** Returns a function that asks where to go. Its date picker opens at `visibleDate`. */
export function useJumpMenu(
  evidenceId: string,
  summary: ChatSummary,
  onJump: (messageIndex: number) => void,
): (visibleDate: LocalDate) => void {
  const formatter = useDateFormatter();
  const showMenu = useMenu();
  const showPrompt = usePrompt();
  const showOutcome = useOutcomeToast();
  const [findMessageIndex] = useLazyFindMessageIndexByDateQuery();

  async function jumpToDate(initialValue: LocalDate): Promise<void> {
    const date = await showPrompt<LocalDate>(close => (
      <DateTimePrompt
        title="Jump to date"
        mode="date"
        initialValue={initialValue}
        onClose={close}
      />
    ));
    if (date !== undefined) {
      onJump(await findMessageIndex({ evidenceId, date }).unwrap());
    }
  }

  return visibleDate =>
    showMenu({
      title: 'Jump to',
      items: [
        {
          icon: 'calendar-search',
          title: 'A date',
          subtitle: 'Or the next day with messages',
          onPress: () => showOutcome(jumpToDate(visibleDate)),
        },
        {
          icon: 'arrow-collapse-up',
          title: 'First message',
          subtitle: formatSentAt(formatter, summary.firstMessageAt),
          onPress: () => onJump(0),
        },
        {
          icon: 'arrow-collapse-down',
          title: 'Last message',
          subtitle: formatSentAt(formatter, summary.lastMessageAt),
          onPress: () => onJump(summary.messageCount - 1),
        },
      ],
    });
}
