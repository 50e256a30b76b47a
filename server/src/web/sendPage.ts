import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {FastifyReply} from 'fastify';
import Handlebars from 'handlebars';
import {VIEWS_DIRECTORY} from '../paths';

const compileView = (fileName: string) =>
  Handlebars.compile(
    readFileSync(path.join(VIEWS_DIRECTORY, fileName), 'utf8'),
  );

const partials = {
  layout: compileView('layout.hbs'),
  logo: compileView('logo.svg'),
  styles: compileView('styles.css'),
};

const PAGES = {
  invite: compileView('invite.hbs'),
  invalidInvite: compileView('invalidInvite.hbs'),
  accountDeletion: compileView('accountDeletion.hbs'),
};

/** Sends a page in both languages, the browser's preferred one first. The templates escape every value. */
export async function sendPage(
  reply: FastifyReply,
  name: keyof typeof PAGES,
  values: object,
): Promise<void> {
  const prefersChinese = /^zh/i.test(
    reply.request.headers['accept-language'] ?? '',
  );
  const html = PAGES[name](
    {...values, language: prefersChinese ? 'zh' : 'en'},
    {partials},
  );
  await reply.type('text/html; charset=utf-8').send(html);
}
