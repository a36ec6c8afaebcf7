import { PenLine, Upload } from 'lucide-react';
import { useRef, useState } from 'react';
import { loadFileForm, saveArea } from '../components/areas/areaForms.js';
import { AreaList } from '../components/areas/AreaList.jsx';
import { AreaMap } from '../components/areas/AreaMap.jsx';
import { DraftCard } from '../components/areas/DraftCard.jsx';
import { OutlineEditor } from '../components/areas/OutlineEditor.jsx';
import { Button } from '../components/common/Button.jsx';
import { Card } from '../components/common/Card.jsx';
import { Loaded } from '../components/common/Loaded.jsx';
import { Page } from '../components/common/Page.jsx';
import { useFormModal } from '../context/FormModalContext.jsx';
import { useAreasData } from '../hooks/useAreasData.js';
import { t } from '../services/i18n.js';

export default function AreasPage() {
  const query = useAreasData();
  const openForm = useFormModal();
  const editor = useRef(null);
  const [draft, setDraft] = useState(null);

  const redraw = () => setDraft({ ...draft, polygon: null, redraws: (draft.redraws ?? 0) + 1 });
  const takeFile = ({ name, polygon }) => setDraft({ name, ...draft, polygon });

  async function saveDraft({ name }, sending) {
    const polygon = editor.current ? editor.current.outline() : draft.polygon;
    await saveArea(draft.area, { name, polygon }, sending);
    setDraft(null);
  }

  return (
    <Page
      title={t('areas.title')}
      subtitle={t('areas.subtitle')}
      className="min-h-full"
      actions={
        <>
          <Button icon={Upload} onClick={() => openForm(loadFileForm(takeFile))}>
            {t('areas.file.title')}
          </Button>
          {!draft && (
            <Button variant="primary" icon={PenLine} onClick={() => setDraft({})}>
              {t('areas.draft.action')}
            </Button>
          )}
        </>
      }
    >
      <Loaded query={query}>
        {({ areas }) => (
          <div className="map-with-panel">
            <Card flush>
              <AreaMap areas={areas} draft={draft}>
                {draft && (
                  <OutlineEditor key={draft.redraws} ref={editor} polygon={draft.polygon} />
                )}
              </AreaMap>
            </Card>
            {draft ? (
              <DraftCard
                draft={draft}
                onSave={saveDraft}
                onRedraw={redraw}
                onDiscard={() => setDraft(null)}
              />
            ) : (
              <AreaList areas={areas} onEdit={(area) => setDraft({ ...area, area })} />
            )}
          </div>
        )}
      </Loaded>
    </Page>
  );
}
