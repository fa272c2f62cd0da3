import { ChatAttachmentScreen } from '../../screens/chat/ChatAttachmentScreen';
import { ChatScreen } from '../../screens/chat/ChatScreen';
import { Stack } from '../Stack';

export const chatRoutes = (
  <>
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="ChatAttachment" component={ChatAttachmentScreen} />
  </>
);
