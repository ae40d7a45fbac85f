import { ExplainSheet } from '@/components/explanations/explain-sheet';
import type { KeyTerm } from '@/data/lessons/key-term-uses';
import { usePanel } from '@/hooks/use-lesson';
import { IDENTITY_TRANSFORM, ZOOM_STEP, type ZoomTransform } from '@/lib/comic/zoom';

import { KeyTermSheet } from './key-term-sheet';
import { FigureActionSheet, PanelActionSheet } from './panel-action-sheets';
import { FigureTextForm, PanelRedrawForm, PanelTextForm } from './panel-forms';
import { PanelZoomModal } from './panel-zoom-modal';

const ENLARGED_TRANSFORM = { ...IDENTITY_TRANSFORM, scale: ZOOM_STEP };

export type PanelModal =
  | { type: 'actions' | 'figureActions' | 'edit' | 'figureEdit' | 'redraw'; panelIndex: number }
  | { type: 'explain'; panelIndex: number; kind: 'panel' | 'figure' }
  | { type: 'keyTerms'; panelIndex: number; keyTerms: KeyTerm[] }
  | { type: 'zoom'; panelIndex: number; transform: ZoomTransform };

interface PanelModalsProps {
  lessonId: string;
  modal: PanelModal;
  onChange: (modal: PanelModal | null) => void;
  onOpenKeyTerms: () => void;
}

/** Rendered outside the list, which can unmount a panel while its form is open. */
export function PanelModals({ lessonId, modal, onChange, onOpenKeyTerms }: PanelModalsProps) {
  const { panelIndex } = modal;
  const panel = usePanel(lessonId, panelIndex);
  if (!panel) return null;

  const modalProps = { panel, onClose: () => onChange(null) };
  switch (modal.type) {
    case 'actions':
      return (
        <PanelActionSheet
          {...modalProps}
          onEnlarge={() => onChange({ type: 'zoom', panelIndex, transform: ENLARGED_TRANSFORM })}
          onEdit={() => onChange({ type: 'edit', panelIndex })}
          onRedraw={() => onChange({ type: 'redraw', panelIndex })}
        />
      );
    case 'figureActions':
      return (
        <FigureActionSheet {...modalProps} onEdit={() => onChange({ type: 'figureEdit', panelIndex })} />
      );
    case 'explain':
      return <ExplainSheet subject={{ kind: modal.kind, panel }} onClose={modalProps.onClose} />;
    case 'keyTerms':
      return (
        <KeyTermSheet
          lessonId={lessonId}
          keyTerms={modal.keyTerms}
          onOpenKeyTerms={onOpenKeyTerms}
          onClose={modalProps.onClose}
        />
      );
    case 'edit':
      return <PanelTextForm {...modalProps} />;
    case 'figureEdit':
      return <FigureTextForm {...modalProps} />;
    case 'redraw':
      return <PanelRedrawForm {...modalProps} />;
    case 'zoom':
      return <PanelZoomModal {...modalProps} initialTransform={modal.transform} />;
  }
}
