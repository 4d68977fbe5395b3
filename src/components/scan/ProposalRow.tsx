import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { formatTimeRange, formatWeekday } from '../../domain/formatting';
import type { ReviewRow } from '../../domain/scanReview';
import { useDisplayPreferences } from '../../store/PlannerProvider';
import { spacing } from '../../theme/tokens';
import { Checkbox } from '../ui/Checkbox';
import { CodeAndTime, DetailRow } from '../ui/DetailRow';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { IconText } from '../ui/IconText';
import { SplitRow } from '../ui/SplitRow';
import { Tag, TagGroup } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

type Props = ReviewRow & {
  isSelected: boolean;
  onToggle: () => void;
  onEdit: () => void;
  onDiscard: () => void;
};

export function ProposalRow({
  proposal,
  isDuplicate,
  overlappingCode,
  isSelected,
  onToggle,
  onEdit,
  onDiscard
}: Props) {
  const { t } = useTranslation();
  const { use24h } = useDisplayPreferences();
  const time = formatTimeRange(proposal, use24h);
  const { courseCode, courseName, weekday, room, lecturer } = proposal;
  const name = `${courseCode}, ${formatWeekday(weekday)} ${time}`;

  const actions = (
    <Row>
      <IconButton icon='pencil' label={t('scan.review.edit', { name })} onPress={onEdit} />
      <IconButton icon='x' label={t('scan.review.discard', { name })} onPress={onDiscard} />
    </Row>
  );

  return (
    <SplitRow trailing={actions}>
      <Touchable role='checkbox' aria-checked={isSelected} onPress={onToggle} style={styles.toggle}>
        <Checkbox isChecked={isSelected} />
        <Column fill>
          <Typography variant='rowTitle'>{courseName}</Typography>
          <CodeAndTime code={courseCode === courseName ? null : courseCode} time={time} />
          <DetailRow>
            <IconText icon='mapPin' text={room} />
            <IconText icon='user' text={lecturer} />
          </DetailRow>
          <TagGroup>
            {isDuplicate && <Tag label={t('scan.review.duplicate')} />}
            {!isDuplicate && overlappingCode !== null && (
              <Tag
                tone='caution'
                icon='triangleAlert'
                label={t('common.overlapsCourse', { courseCode: overlappingCode })}
              />
            )}
          </TagGroup>
        </Column>
      </Touchable>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md + spacing.xxs,
    paddingVertical: spacing.md
  }
});
