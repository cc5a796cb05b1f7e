import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { answerConfirmation } from '../../store/confirmation';
import { saveQuestionDraft, useDraftStore } from '../../store/question-drafts';
import { useSessionStore } from '../../store/session';
import { renderApp } from '../../test/render-app';
import { clearQuestionDrafts } from './local-data';

const MEMBER = {
  id: 'user-1',
  role: 'member',
  nickname: 'Haneul',
  language: 'en',
  doctor: null,
  deletionRequestedAt: null,
};
const DRAFT = { specialty: 'dermatology', title: 'Itchy rash', body: '', anonymous: true };

async function renderAskScreen() {
  await renderApp('/questions/ask');
  await act(async () =>
    useSessionStore.setState({
      session: { accessToken: 'access', refreshToken: 'refresh', user: MEMBER },
    }),
  );
}

beforeEach(clearQuestionDrafts);

test.each([
  ['My father has chest pain', '119'],
  ['요즘 죽고 싶어요', '109'],
])('typing "%s" offers to dial %s and leaves submitting enabled', async (text, phoneNumber) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderAskScreen();

  await act(async () => fireEvent.changeText(screen.getByLabelText('Details'), text));
  fireEvent.press(screen.getByRole('button', { name: `Call ${phoneNumber}` }));

  expect(openUrl).toHaveBeenLastCalledWith(`tel:${phoneNumber}`);
  expect(screen.getByRole('button', { name: 'Submit question' })).toBeEnabled();
});

test('discarding a restored draft empties the form', async () => {
  saveQuestionDraft(DRAFT);
  await renderAskScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Discard draft' }));
  await act(async () => answerConfirmation(true));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  expect(useDraftStore.getState().question?.values.specialty).toBeUndefined();
});

test('a draft gets a new idempotency key only when its values change', () => {
  const keys = [DRAFT, { ...DRAFT }, { ...DRAFT, title: 'Dry skin' }].map((values) => {
    saveQuestionDraft(values);
    return useDraftStore.getState().question.idempotencyKey;
  });

  expect(keys[1]).toBe(keys[0]);
  expect(keys[2]).not.toBe(keys[0]);
});

test('an erased doctor\'s answer appears under "Former doctor"', async () => {
  const common = { specialty: 'dermatology', body: 'Text', createdAt: '2026-05-01T00:00:00Z' };
  const answer = {
    ...common,
    id: 'answer-1',
    doctorName: null,
    hospitalName: '시청앞의원',
    helpfulCount: 0,
  };
  const question = {
    ...common,
    id: 'question-1',
    title: 'Itchy rash',
    status: 'closed',
    isPublic: true,
    answers: [answer],
  };

  await renderApp('/questions/question-1', { responses: { '/v1/questions/question-1': question } });

  expect(await screen.findByText('Former doctor')).toBeOnTheScreen();
});
