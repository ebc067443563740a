import { HEALTH_METRICS } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useLocalQuery } from '../../data';
import { Button, formatLongDate, ListGroup, ListRow, SectionHeading, Text } from '../../ui';
import { listLabResults } from './lab-results';

export function LabResultList({ canAdd }: { canAdd: boolean }): ReactElement {
  const navigation = useNavigation();
  const results = useLocalQuery(listLabResults);
  return (
    <>
      <SectionHeading isSubtle title={HEALTH_METRICS.vitaminDngml.label} />
      {results.length === 0 ? (
        <Text color="textSecondary">
          Only a blood test shows your level. If you’ve had one, you can add its result here.
        </Text>
      ) : (
        <ListGroup>
          {results.map(({ date, value }) => (
            <ListRow
              key={date}
              icon={FlaskConical}
              title={HEALTH_METRICS.vitaminDngml.formatValue(value)}
              subtitle={formatLongDate(date)}
              onPress={() => navigation.navigate('LabResult', { date })}
            />
          ))}
        </ListGroup>
      )}
      {canAdd && (
        <Button
          variant="secondary"
          icon={Plus}
          label="Add a lab result"
          onPress={() => navigation.navigate('LabResult')}
        />
      )}
    </>
  );
}
