import express, {type Express} from 'express';

import type {CapturedMessage} from './capturedMessage';
import {renderInboxPage} from './inboxPage';

function serializeMessage(message: CapturedMessage) {
  return {
    ...message,
    attachments: message.attachments.map(({content, ...attachment}) => ({
      ...attachment,
      contentBase64: content.toString('base64'),
    })),
  };
}

export function createInboxApp(
  listMessages: (recipient?: string) => CapturedMessage[],
): Express {
  const app = express();
  const findMessage = (id: unknown) =>
    listMessages().find(message => message.id === id);

  app.get('/', (request, response) => {
    const messages = listMessages().reverse();
    const selectedMessage = findMessage(request.query.id) ?? messages[0];
    response.send(renderInboxPage(messages, selectedMessage));
  });

  app.get('/api/messages', (request, response) => {
    const {to} = request.query;
    const messages = listMessages(typeof to === 'string' ? to : undefined);
    response.json({messages: messages.map(serializeMessage)});
  });

  app.get('/messages/:id/html', (request, response, next) => {
    const message = findMessage(request.params.id);
    if (!message) {
      return next();
    }
    response.send(
      message.html.replace('<head>', '<head><base target="_blank">'),
    );
  });

  app.get('/messages/:id/text', (request, response, next) => {
    const message = findMessage(request.params.id);
    if (!message) {
      return next();
    }
    response.type('text').send(message.text);
  });

  app.get('/messages/:id/attachments/:index', (request, response, next) => {
    const {id, index} = request.params;
    const attachment = findMessage(id)?.attachments[Number(index)];
    if (!attachment) {
      return next();
    }
    response
      .attachment(attachment.filename)
      .type(attachment.contentType)
      .send(attachment.content);
  });

  return app;
}
