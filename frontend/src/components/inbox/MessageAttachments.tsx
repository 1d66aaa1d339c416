import { api, type Message } from '../../services/generated/api';
import type { ContentColor } from '../../styles/colors';
import { useFileActions } from '../files/useFileActions';
import { BubbleAction } from './BubbleAction';

interface MessageAttachmentsProps {
  message: Message;
  color: ContentColor;
}

export function MessageAttachments({ message, color }: MessageAttachmentsProps) {
  const { isRunning, openFile } = useFileActions();
  const [fetchMessage] = api.useLazyMessagesRetrieveQuery();

  async function loadUrl(fileId: string): Promise<string> {
    const { attachments } = await fetchMessage({ id: message.id }).unwrap();
    return attachments.find((file) => file.id === fileId)?.url ?? '';
  }

  return message.attachments.map((file) => (
    <BubbleAction
      key={file.id}
      icon={file.contentType.startsWith('image/') ? 'image-outline' : 'paperclip'}
      label={file.name}
      color={color}
      disabled={isRunning}
      onPress={() => void openFile(file, () => loadUrl(file.id))}
    />
  ));
}
