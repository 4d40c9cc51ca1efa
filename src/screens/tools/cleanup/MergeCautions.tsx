import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../../../components/ui';
import { isPrivate, type MergePlan } from '../../../domain/merging/planMerge';
import { useBook } from '../../../hooks/useCore';
import { useFormats } from '../../../hooks/useLocale';
import { listAccounts } from './wording';

/** What merges do beyond joining cards: those that stay, photos, and work accounts. */
export function MergeCautions({ merges }: { merges: readonly MergePlan[] }) {
  const { t } = useTranslation();
  const format = useFormats();
  const containers = useBook(book => book.containers);
  const workIds = containers.filter(one => !isPrivate(one)).map(({ id }) => id);
  const simIds = containers.filter(one => one.isSim).map(({ id }) => id);
  const moved = ({ sources, home }: MergePlan) =>
    sources.filter(({ containerId }) => containerId !== home.id);
  const movedFrom = (ids: string[]) => (plan: MergePlan) =>
    moved(plan).filter(
      one => ids.includes(one.containerId) && plan.step.deletes.includes(one),
    );

  const affected = [
    ['intoWork', merges.filter(({ home }) => !isPrivate(home)).flatMap(moved)],
    ['outOfWork', merges.flatMap(movedFrom(workIds))],
    ['offSim', merges.flatMap(movedFrom(simIds))],
    [
      'photos',
      merges.flatMap(({ merge, sources }) =>
        merge.otherPhotos.map(at => sources[at]),
      ),
    ],
    ['keptForNote', merges.flatMap(plan => plan.keptForNote)],
    ['readOnly', merges.flatMap(plan => plan.readOnly)],
  ] as const;
  const lines = affected
    .filter(([, records]) => records.length > 0)
    .map(([caution, records]) => (
      <Text key={caution} preset="detail" color="secondary">
        {t(`mergePreview.cautions.${caution}`, {
          count: records.length,
          account: listAccounts(records, containers, format),
        })}
      </Text>
    ));
  return lines.length > 0 && <Notice>{lines}</Notice>;
}
