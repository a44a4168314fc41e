import { useTranslation } from 'react-i18next';

import type { Deal } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useToast';
import { DEAL_STAGES } from '../../lib/recordSchemas';
import { OptionSheet } from '../OptionSheet';

type Props = { deal: Deal; onClose: () => void };

/** Moves deal to the selected stage, offering Undo. */
export function DealStageSheet({ deal, onClose }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const { showUndo } = useToast();

  function changeStage(stage: Deal['stage']): void {
    if (stage === deal.stage) return;
    session.updateRecord('deal', deal.id, { stage });
    showUndo(t('records.movedToStage', { stage: t(`records.stage.${stage}`) }), () =>
      session.updateRecord('deal', deal.id, { stage: deal.stage }),
    );
  }

  return (
    <OptionSheet
      title={deal.name}
      options={DEAL_STAGES.map((value) => ({ value, label: t(`records.stage.${value}`) }))}
      value={deal.stage}
      onSelect={changeStage}
      onClose={onClose}
    />
  );
}
