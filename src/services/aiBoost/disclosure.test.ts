import {createTestChat} from '../../../test/support/testChat';
import {discardDraft} from '../drafts';
import {sendFiles} from '../fileMessages';
import {prepareAiDisclosure} from './disclosure';

it.each([
  ['business, yesterday', [true, true]],
  ['dinner 115 SAR', [true, false]],
  ['dinner 115 SAR; taxi 30 SAR', [true, false, true]],
])(
  'includes the text %j of two files for the drafts %j',
  async (text, expectedInclusions) => {
    const {context, ledgerId, createPhotos, listDrafts} =
      await createTestChat();
    await sendFiles(context, {ledgerId, text, files: createPhotos(2)});
    const disclosedTexts = [];
    for (const draft of await listDrafts()) {
      disclosedTexts.push(
        (await prepareAiDisclosure(context, draft)).content.text,
      );
      await discardDraft(context, draft);
    }
    expect(disclosedTexts).toEqual(
      expectedInclusions.map(isIncluded => (isIncluded ? text : undefined)),
    );
  },
);
