// An Alexa Smart Home skill can only call AWS Lambda. This function forwards each directive to the Porchlight server.
// It has no dependencies. docs/linked-services.md says how to deploy it.
import { randomUUID } from 'node:crypto';
import process from 'node:process';

// Alexa waits 8 s, and the server responds within 5 s.
const REQUEST_TIMEOUT_MS = 7000;

function buildErrorResponse({ header, endpoint } = {}) {
  const isAcceptGrant = header?.name === 'AcceptGrant';
  return {
    event: {
      header: {
        namespace: isAcceptGrant ? 'Alexa.Authorization' : 'Alexa',
        name: 'ErrorResponse',
        payloadVersion: '3',
        messageId: randomUUID(),
        correlationToken: header?.correlationToken,
      },
      endpoint: endpoint && { endpointId: endpoint.endpointId },
      payload: {
        type: isAcceptGrant ? 'ACCEPT_GRANT_FAILED' : 'INTERNAL_ERROR',
        message: 'The request to the Porchlight server failed',
      },
    },
  };
}

export async function forwardDirective(message, { serverUrl, region }) {
  try {
    const response = await fetch(`${serverUrl.replace(/\/+$/, '')}/alexa/directives`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-lambda-region': region },
      body: JSON.stringify(message),
      redirect: 'error',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok)
      throw new Error(`Status ${response.status}`);
    return await response.json();
  }
  catch (error) {
    // The directive holds an access token, so it is never logged.
    console.error(`The request to PORCHLIGHT_URL (${serverUrl}) failed: ${error.cause?.message ?? error.message}`);
    return buildErrorResponse(message.directive);
  }
}

export async function handler(message) {
  return forwardDirective(message, { serverUrl: process.env.PORCHLIGHT_URL?.trim() ?? '', region: process.env.AWS_REGION });
}
