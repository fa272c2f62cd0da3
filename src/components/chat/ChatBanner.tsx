import { ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { spacing } from '../../theme/metrics';
import { ChatOverview } from '../../usecases/chat/getChatOverview';
import { Banner } from '../ui/Banner';
import { useOwnSenderMenu } from './useChatMenu';

/** Shows at most one banner, so that the messages keep most of a small screen. */
export function ChatBanner({ overview }: { overview: ChatOverview }): ReactNode {
  const { item, ownSender } = overview;
  const showOwnSenderMenu = useOwnSenderMenu(overview);
  const [isDismissed, setIsDismissed] = useState(false);

  if (isDismissed || (ownSender !== null && !item.hasUnsupportedEncoding)) {
    return null;
  }
  return (
    <View style={styles.container}>
      {item.hasUnsupportedEncoding ? (
        <Banner
          tone="warning"
          message={ERROR_MESSAGES.textEncodingUnsupported}
          onDismiss={() => setIsDismissed(true)}
        />
      ) : (
        <Banner
          icon="account-outline"
          message="Which name is yours?"
          action={{ label: 'Choose', onPress: showOwnSenderMenu }}
          onDismiss={() => setIsDismissed(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
