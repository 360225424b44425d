import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { formatLocalDate } from '../../domain/calendarDays';
import { hrefs } from '../../navigation/hrefs';
import {
  addDaysToNow,
  buildEnrollment,
  buildPerson,
  buildPipeline,
  buildStep,
  MEMBER_ID,
} from '../../test/factories';
import { createGestureController } from '../../test/gestures';
import { pressControl, renderApp } from '../../test/renderApp';

const pipeline = buildPipeline();
const firstCall = buildStep({ pipelineId: pipeline.id, name: 'First call', staleAfterDays: 7 });
const coffee = buildStep({ pipelineId: pipeline.id, name: 'Coffee', order: 1 });
const anna = buildPerson({ firstName: 'Anna', assigneeId: MEMBER_ID });
const ben = buildPerson({ firstName: 'Ben' });
const enrollment = buildEnrollment(anna, firstCall, { enteredStepAt: addDaysToNow(-8) });

const ROWS_WITH_ARCHIVED_STEP = {
  steps: [firstCall, { ...coffee, archived: true }],
  enrollments: [enrollment, buildEnrollment(ben, coffee)],
};

function renderBoard(rows = {}, role = 'leader') {
  return renderApp({
    role,
    url: hrefs.board(pipeline.id),
    rows: {
      pipelines: [pipeline],
      steps: [firstCall, coffee],
      people: [anna, ben],
      enrollments: [enrollment],
      ...rows,
    },
  });
}

async function findCard(stepName, personName) {
  return within(await screen.findByLabelText(stepName)).findByRole('button', { name: personName });
}

/** The drag preview is a copy, which is hidden from screen readers. */
function waitForCardCount(count) {
  return waitFor(() =>
    expect(screen.queryAllByText('8 days', { includeHiddenElements: true })).toHaveLength(count),
  );
}

/** Drags Anna's card and holds it over the second column. */
async function dragToSecondColumn() {
  const card = await findCard('First call', /Anna/);
  const gesture = createGestureController('cardDrag');
  await fireEvent(card, 'pressIn', { nativeEvent: { locationX: 70, locationY: 30 } });
  gesture.begin({ x: 100, y: 150 });
  gesture.activate({ x: 100, y: 150 });
  await fireEvent(card, 'pressOut');
  await waitForCardCount(2);
  gesture.update({ x: 500, y: 150, translationX: 400 });
  return gesture;
}

test('Move step', async () => {
  await renderBoard({}, 'volunteer');
  const gesture = await dragToSecondColumn();

  gesture.end();

  // The card ignores presses until its drag preview has gone.
  await waitForCardCount(0);
  await fireEvent.press(await findCard('Coffee', /Anna/));
  expect(await screen.findByText('Moved to Coffee')).toBeVisible();
});

test('the step under a dragged card is named', async () => {
  await renderBoard();

  await dragToSecondColumn();

  expect(await screen.findByText('Let go to move to Coffee')).toBeVisible();
});

test('a cancelled drag moves nothing', async () => {
  const { device } = await renderBoard();
  const gesture = await dragToSecondColumn();

  gesture.cancel();

  await waitForCardCount(1);
  expect(await device.listRows('enrollments')).toEqual([enrollment]);
});

test('a drag continues after a pull removes its card from the column', async () => {
  const lunch = buildStep({ pipelineId: pipeline.id, name: 'Lunch', order: 2 });
  const { device, backend } = await renderBoard({ steps: [firstCall, coffee, lunch] });
  const gesture = await dragToSecondColumn();
  backend.writeRows('enrollments', [{ id: enrollment.id, stepId: lunch.id }]);
  await device.synchronize();
  await findCard('Lunch', /Anna/);

  gesture.end();

  expect(await findCard('Coffee', /Anna/)).toBeVisible();
});

test('an archived step keeps its people visible', async () => {
  await renderBoard(ROWS_WITH_ARCHIVED_STEP);

  expect(await findCard('Coffee', /Ben/)).toBeVisible();
  expect(screen.getByText('Archived step')).toBeVisible();
});

test('an archived step accepts no drop', async () => {
  const { device } = await renderBoard(ROWS_WITH_ARCHIVED_STEP);
  const gesture = await dragToSecondColumn();

  gesture.end();

  await waitForCardCount(1);
  expect(await device.listRows('enrollments')).toContainEqual(enrollment);
});

test('an archived pipeline shows its people and accepts no new one', async () => {
  await renderBoard({ pipelines: [{ ...pipeline, archived: true }] });

  expect(await findCard('First call', /Anna/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Add someone to/ })).toBeNull();
});

test('“Move to…” moves a card without a drag', async () => {
  await renderBoard();

  await pressControl('Move to…');
  await pressControl('Coffee', 'radio');

  expect(await findCard('Coffee', /Anna/)).toHaveTextContent(/Since today/);
});

test('undoing a move restores the step and the days in it', async () => {
  const { device } = await renderBoard();
  await pressControl('Move to…');
  await pressControl('Coffee', 'radio');

  await pressControl('Undo');

  expect(await device.listRows('enrollments')).toEqual([enrollment]);
});

test('a card shows the assignee, the snooze date, the flag and the days in step', async () => {
  await renderBoard({ people: [{ ...anna, snoozedUntil: formatLocalDate(addDaysToNow(3)) }] });

  const card = await findCard('First call', /Ruth Okafor/);

  expect(card).toHaveTextContent(/Anna.*Snoozed until.*Needs action.*8 days/);
});

test('a person can be added to a step', async () => {
  await renderBoard();

  await pressControl('Add someone to Coffee');
  await pressControl(/Ben/);

  expect(await screen.findByText('Ben is now in Coffee')).toBeVisible();
  expect(await findCard('Coffee', /Since today/)).toHaveTextContent(/Ben/);
});

test('a long column counts everyone and renders only its first cards', async () => {
  const people = Array.from({ length: 100 }, () => buildPerson());
  await renderBoard({ people, enrollments: people.map(person => buildEnrollment(person, coffee)) });

  const moveButtons = await screen.findAllByText('Move to…');

  expect(screen.getByText('100 people')).toBeVisible();
  expect(moveButtons.length).toBeLessThan(30);
});
