import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface CommandListProps {
  title: string;
  icon: IconName;
  texts: string[];
  onSelect(text: string): void;
}

export function CommandList({ title, icon, texts, onSelect }: CommandListProps) {
  if (texts.length === 0) return null;
  return (
    <Section title={title}>
      <Card isOutlined>
        {texts.map((text) => (
          <ListRow key={text} icon={icon} title={text} onPress={() => onSelect(text)} />
        ))}
      </Card>
    </Section>
  );
}
