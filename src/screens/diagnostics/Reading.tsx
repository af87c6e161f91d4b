import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { diagnosticsMessages } from '../../i18n/messages/diagnosticsMessages';
import { useMessages } from '../../i18n/useMessages';

interface ReadingProps {
  title: string;
  /** Absent while it is unknown. */
  value: string | null | undefined;
  subtitle?: string;
  /** The value is outside the range in which the app works well. */
  isAbnormal?: boolean | null;
}

export function Reading({ title, value, subtitle, isAbnormal }: ReadingProps): ReactElement {
  const { needsAttention } = useMessages(diagnosticsMessages);
  const warning = isAbnormal && (
    <View accessible role="img" aria-label={needsAttention}>
      <Icon icon={TriangleAlert} color="caution" size={18} />
    </View>
  );
  return <Row title={title} subtitle={subtitle} value={value ?? '--'} trailing={warning} />;
}
