import { openAsBlob, statSync } from 'node:fs';
import { isProblem } from '../../src/domain/problem';
import { checkFileLimits } from '../../src/domain/vcard/limits';
import { createTranslator, describeError } from '../../src/i18n/translator';
import { createCore } from '../../src/store/core';
import { readBook } from '../../src/usecases/book/readBook';
import { contactsInFile } from '../standins/loadFile';
import { createStandInPhone } from '../standins/phone';
import { seedPhone } from '../standins/seed';
import type { BookCommand, BookSession } from './command';

const USAGES = [
  'read FILE',
  'backup FILE',
  'restore FILE BACKUP',
  'scan FILE',
  'merge-all FILE',
  'search FILE TEXT',
  'keypad FILE DIGITS',
];

async function openSession(
  file: string,
  showTime: boolean,
): Promise<BookSession> {
  const phone = await createStandInPhone();

  async function bringFile(path: string) {
    checkFileLimits(0, statSync(path).size);
    return (
      await phone.sharing.receive(
        new File([await openAsBlob(path)] as BlobPart[], path),
      )
    ).path;
  }

  const { contacts, cutOff } = await contactsInFile(
    phone.files,
    await bringFile(file),
  );
  if (cutOff) console.error(`${file} is cut off. Its whole cards were read.`);
  const recordIds = await seedPhone(phone, { contacts });
  const positions = new Map(recordIds.map((id, position) => [id, position]));
  const core = createCore(phone.services);
  const { byId } = await readBook(core);
  return {
    core,
    bringFile,
    positionOf: contactId => positions.get(byId.get(contactId)!.records[0].id)!,
    async timed(step) {
      const start = performance.now();
      const result = await step();
      if (showTime)
        console.error(`ms ${(performance.now() - start).toFixed(1)}`);
      return result;
    },
  };
}

async function main(words: string[]) {
  const showTime = words.at(-1) === '--time';
  const given = showTime ? words.slice(0, -1) : words;
  const [name, file, argument] = given;
  if (
    USAGES.find(usage => usage.startsWith(`${name} `))?.split(' ').length !==
    given.length
  ) {
    throw new Error(
      `Usage: npm run -s book -- COMMAND [--time]\n  ${USAGES.join('\n  ')}`,
    );
  }
  const { run }: { run: BookCommand } = require(`./commands/${name}.ts`); // eslint-disable-line
  const result = await run(await openSession(file, showTime), argument);
  process.stdout.write(
    typeof result === 'string' ? result : `${JSON.stringify(result)}\n`,
  );
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(
    isProblem(error)
      ? describeError(createTranslator().t, error)
      : error.message,
  );
  process.exitCode = 1;
});
