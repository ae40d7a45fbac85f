import Files from 'lucide-react-native/icons/files';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import type { Theme } from '@/constants/themes';
import { type DraftFile, needsPageChoice } from '@/data/draft/draft';
import { joinNumberRanges } from '@/data/lessons/lesson-outline';
import { listPages, MAX_PDF_PAGE_COUNT } from '@/data/sources/pdf-pages';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { getFileExtension } from '@/lib/file-extension';
import { formatByteSize, formatCount } from '@/lib/format';
import { preventLineBreaks } from '@/lib/text';

import { DocumentCard } from './document-card';
import { RemoveButton } from './remove-button';

const UPLOAD_NOTE = 'Choosing sends the file to our server';
const LIMIT_NOTE = `Up to ${MAX_PDF_PAGE_COUNT} for one lesson`;

function PagesRow({ file, disabled }: { file: DraftFile; disabled: boolean }) {
  const { pushRoute } = useAppNavigation();
  const openPages = () => pushRoute('/choose-pages');

  if (needsPageChoice(file)) {
    return (
      <ListRow
        icon={Files}
        label="Pages"
        description={file.outline ? LIMIT_NOTE : `${LIMIT_NOTE}. ${UPLOAD_NOTE}.`}
        trailing={
          <Button
            label="Choose"
            aria-label="Choose pages"
            size="small"
            disabled={disabled}
            onPress={openPages}
          />
        }
      />
    );
  }

  const pages = file.pageRanges && listPages(file.pageRanges);
  return (
    <ListRow
      icon={Files}
      label="Pages"
      description={file.outline ? undefined : UPLOAD_NOTE}
      value={pages ? `${joinNumberRanges(pages)} (${formatCount(pages.length, 'page')})` : 'All'}
      hasChevron
      onPress={disabled ? undefined : openPages}
    />
  );
}

function getFormatLabel({ name, format }: DraftFile): string {
  const extension = getFileExtension(name);
  if (format === 'text') return ['md', 'markdown'].includes(extension) ? 'MD' : 'TXT';
  if (format) return format.toUpperCase();
  return /^[a-z]{1,4}$/.test(extension) ? extension.toUpperCase() : 'File';
}

interface FileCardProps {
  file: DraftFile;
  theme: Theme;
  disabled: boolean;
}

export function FileCard({ file, theme, disabled }: FileCardProps) {
  const { removeFile } = useAppData().draft;
  const formatLabel = getFormatLabel(file);
  const pageCountLabels = file.outline
    ? [preventLineBreaks(formatCount(file.outline.pageCount, 'page'))]
    : [];

  return (
    <DocumentCard
      theme={theme}
      formatLabel={formatLabel}
      name={file.name}
      details={[formatLabel, formatByteSize(file.sizeBytes), ...pageCountLabels].join(' · ')}
      rejection={file.rejection}
      removeButton={
        <RemoveButton label="Remove file" disabled={disabled} onPress={() => void removeFile()} />
      }
    >
      {file.format === 'pdf' && !file.rejection && <PagesRow file={file} disabled={disabled} />}
    </DocumentCard>
  );
}
