import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { deferResponses, failImages } from '@tests/support/fake-api-client';
import { generateLesson, launchApp, loadPanel } from '@tests/support/test-app';
import {
  flushUpdates,
  getPanel,
  getPanelImage,
  openLesson,
  pressControl,
  renderViewer,
  selectPanelAction,
} from '@tests/support/viewer-screen';

async function saveField(label: string | RegExp, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await pressControl('button', 'Save');
}

async function redrawWithNote(note: string) {
  await selectPanelAction('Redraw picture');
  await fireEvent.changeText(screen.getByLabelText(/What should change/), note);
  await pressControl('button', 'Redraw');
}

describe('editing', () => {
  it.each(['Caption', /Finn says/])(
    'shows the corrected text of the %s field in the panel',
    async (label) => {
      await openLesson();
      await selectPanelAction('Edit text');

      await saveField(label, 'Leaves catch light.');

      expect(getPanel(1).getByRole('img')).toHaveAccessibleName(/Leaves catch light\./);
    },
  );

  it('keeps the narration of a panel that is saved unchanged', async () => {
    const { app, lessonId } = await openLesson();
    const { narration } = await loadPanel(app, lessonId, 0);
    await selectPanelAction('Edit text');

    await pressControl('button', 'Save');

    expect(await loadPanel(app, lessonId, 0)).toMatchObject({ narration });
  });

  it('puts a removed first bubble back', async () => {
    const { app, lessonId } = await openLesson();
    const { bubbles } = await loadPanel(app, lessonId, 0);
    const { speaker, text } = bubbles[0]!;
    await selectPanelAction('Edit text');
    await saveField(`${speaker} says`, '');
    await selectPanelAction('Edit text');

    await saveField(`Add a first bubble for ${speaker}`, text);

    expect((await loadPanel(app, lessonId, 0)).bubbles).toEqual(bubbles);
  });

  it('shows the corrected summary', async () => {
    await openLesson('?mode=summary');
    await pressControl('button', 'Edit summary');

    await saveField('Summary', 'Light becomes sugar.');

    expect(screen.getByText('Light becomes sugar.')).toBeOnTheScreen();
  });

  it('shows the corrected section of the transcript', async () => {
    await openLesson('?mode=transcript');
    await pressControl('button', 'Edit chapter 1');

    await saveField('Text', 'A leaf needs three things.');

    expect(screen.getByText('A leaf needs three things.')).toBeOnTheScreen();
  });

  it('opens the actions of a panel on a long press', async () => {
    await openLesson();

    await fireEvent(getPanel(1).getByRole('img'), 'longPress');

    expect(screen.getByRole('button', { name: 'Edit text' })).toBeOnTheScreen();
  });
});

describe('an edit without exact matches', () => {
  async function editSummary() {
    const { app } = await openLesson('?mode=summary');
    await pressControl('button', 'Edit summary');
    await saveField('Summary', 'Light becomes sugar.');
    return app;
  }

  it('sends nothing to the server before the sheet says so', async () => {
    const app = await editSummary();

    await pressControl('button', 'Check other places');

    expect(app.api.findCorrections).not.toHaveBeenCalled();
  });

  it('offers the check for 8 seconds', async () => {
    await editSummary();

    await act(() => jest.advanceTimersByTimeAsync(6_000));
    expect(screen.getByRole('button', { name: 'Check other places' })).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(2_000));
    await flushUpdates();
    expect(screen.queryByRole('button', { name: 'Check other places' })).toBeNull();
  });

  it.each([
    ['Slideshow', 'tab'],
    ['Audio', 'button'],
    ['Flashcards', 'button'],
  ] as const)('withdraws the check on opening %s, whose controls it would cover', async (name, role) => {
    await editSummary();

    await pressControl(role, name);
    await flushUpdates();

    expect(screen.queryByRole('button', { name: 'Check other places' })).toBeNull();
  });

  it('keeps the check in another mode of the viewer', async () => {
    await editSummary();

    await pressControl('tab', 'Transcript');
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Check other places' })).toBeOnTheScreen();
  });

  it('lists a rewording unchecked', async () => {
    const app = await editSummary();
    app.api.findCorrections.mockResolvedValue({
      texts: [{ id: 'record.title', text: 'The Treasure of Light' }],
    });
    await pressControl('button', 'Check other places');

    await pressControl('button', /Look for other wordings/);

    expect(screen.getByRole('checkbox', { name: 'Title, change Photosynthesis to Light' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Fix 0 places' })).toBeDisabled();
  });

  it('cancels the search on Skip', async () => {
    const app = await editSummary();
    deferResponses(app.api.findCorrections);
    await pressControl('button', 'Check other places');
    await pressControl('button', /Look for other wordings/);

    await pressControl('button', 'Skip');

    expect(app.api.findCorrections.mock.lastCall?.[1].aborted).toBe(true);
  });
});

describe('redrawing', () => {
  it('sends the note with the request', async () => {
    const { app } = await openLesson();

    await redrawWithNote('Add a parrot');

    expect(app.api.generateImage.mock.lastCall?.[0]).toMatchObject({
      panelIndex: 0,
      redrawInstruction: 'Add a parrot',
    });
  });

  it('keeps the old image under an indicator until the new one is saved', async () => {
    const { app } = await openLesson();
    const oldSource = getPanelImage(1).props.source;
    deferResponses(app.api.generateImage);

    await redrawWithNote('');

    expect(getPanel(1).getByText('Redrawing…')).toBeOnTheScreen();
    expect(getPanelImage(1).props.source).toEqual(oldSource);
  });

  it('shows the new image once it is saved', async () => {
    await openLesson();
    const oldSource = getPanelImage(1).props.source;

    await redrawWithNote('');

    expect(getPanelImage(1).props.source).not.toEqual(oldSource);
  });

  it('reports a failure with the panel’s number', async () => {
    const { app } = await openLesson();
    failImages(app.api, [0], 'daily_limit_exceeded');

    await redrawWithNote('');

    expect(screen.getByText(/Panel 1 wasn’t redrawn\. Today’s limit/)).toBeOnTheScreen();
  });

  it('keeps a failure until the sheet that covers it is closed', async () => {
    const { app } = await openLesson();
    failImages(app.api, [0]);
    await redrawWithNote('');
    await pressControl('button', 'Options for panel 1');

    await act(() => jest.advanceTimersByTimeAsync(10_000));
    await pressControl('button', 'Dismiss');

    expect(screen.getByText(/Panel 1 wasn’t redrawn/)).toBeOnTheScreen();
  });

  it('cancels a redraw that hangs, without an error', async () => {
    const { app } = await openLesson();
    deferResponses(app.api.generateImage);
    await redrawWithNote('');

    await pressControl('button', 'Cancel redrawing panel 1');

    expect(screen.queryByText(/Redrawing…|wasn’t redrawn/)).toBeNull();
  });

  it('offers the note again after a failure', async () => {
    const { app } = await openLesson();
    failImages(app.api, [0]);
    await redrawWithNote('Add a parrot');

    await selectPanelAction('Redraw picture');

    expect(screen.getByDisplayValue('Add a parrot')).toBeOnTheScreen();
  });

  it('says why it is unavailable while offline', async () => {
    const { app } = await openLesson();
    await act(() => app.services.systemMonitor.setOnline(false));

    await pressControl('button', 'Options for panel 1');

    expect(screen.getByRole('button', { name: /drawing needs a connection/ })).toBeDisabled();
  });
});

describe('zooming', () => {
  it('enlarges a panel from its actions', async () => {
    await openLesson();

    await selectPanelAction('Enlarge');

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  it.each([
    { scaleChange: 2, isEnlarged: true },
    { scaleChange: 1.05, isEnlarged: false },
  ])('after a pinch to $scaleChange, isEnlarged is $isEnlarged', async ({ scaleChange, isEnlarged }) => {
    await openLesson();
    const pinch = createGestureController('comic-panel-1');

    await act(() => {
      pinch.begin();
      pinch.activate();
      pinch.update({ scale: scaleChange, scaleChange, focalX: 100, focalY: 100 });
      pinch.end();
    });
    await flushUpdates();

    expect(screen.queryByRole('button', { name: 'Zoom in' }) !== null).toBe(isEnlarged);
  });
});

describe('reporting a problem', () => {
  it('opens a mail to the support address that quotes the panel', async () => {
    const { app } = await openLesson();

    await selectPanelAction('Report a problem');

    expect(app.services.sharing.composeEmail).toHaveBeenCalledWith(
      expect.objectContaining({
        recipient: 'support@example.com',
        body: expect.stringContaining('Panel 1 of 12.\nGreen plants'),
      }),
    );
  });

  it('says so when the phone has no mail app', async () => {
    const { app } = await openLesson();
    app.services.sharing.composeEmail.mockRejectedValue(new Error('no handler for mailto:'));

    await pressControl('button', 'Lesson options');
    await pressControl('button', 'Report a problem');

    expect(await screen.findByText(/Your mail app didn’t open/)).toBeOnTheScreen();
  });

  it.each(['Lesson options', 'Options for panel 1'])(
    'is absent from "%s" without a support address',
    async (name) => {
      const app = await launchApp({ supportEmail: null });
      await renderViewer(app, await generateLesson(app));

      await pressControl('button', name);

      expect(screen.queryByRole('button', { name: 'Report a problem' })).toBeNull();
    },
  );
});
