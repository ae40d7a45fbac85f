import Files from 'lucide-react-native/icons/files';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { type DraftFile, needsPageChoice } from '@/data/draft/draft';
import { joinNumberRanges } from '@/data/lessons/lesson-outline';
import { listPages, MAX_PDF_PAGE_COUNT } from '@/data/sources/pdf-pages';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatCount } from '@/lib/format';

const UPLOAD_NOTE = 'Choosing sends the file to our server';
const LIMIT_NOTE = `Up to ${MAX_PDF_PAGE_COUNT} for one lesson`;

export function PagesRow({ file, disabled }: { file: DraftFile; disabled: boolean }) {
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
