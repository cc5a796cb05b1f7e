import { expect, test } from 'vitest';
import { detectUrgencies } from './urgency';

test.each([
  '숨을 못 쉬겠어요',
  '숨이안쉬어져요',
  '가슴이 너무 아파요',
  '아버지가 쓰러졌어요',
  '아이가 건전지를 삼켰어요',
  'Sudden CHEST PAIN',
  'I can’t breathe',
  '호흡곤란'.normalize('NFD'),
])('"%s" is an emergency', (text) => {
  expect(detectUrgencies(text)).toEqual(['emergency']);
});

test.each([
  '죽고 싶어요',
  '자꾸 자해를 해요',
  '자살 생각이 나요',
  'I want to die',
  'Suicidal thoughts',
])('"%s" is self-harm', (text) => {
  expect(detectUrgencies(text)).toEqual(['self-harm']);
});

test.each([
  '혼자살고 있어요',
  '혼자해도 되나요',
  '가려워 죽겠어요',
  'I hurt myself skiing',
  'Rash on my chest',
])('"%s" is not urgent', (text) => {
  expect(detectUrgencies(text)).toEqual([]);
});

test('one text can be both', () => {
  expect(detectUrgencies('I want to die and took an overdose')).toEqual(['self-harm', 'emergency']);
});
