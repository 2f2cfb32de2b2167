import { markup, type Content } from './markup';
import { REPORT_STYLES } from './reportStyles';

// The print web view has no request filter, and it runs scripts on iOS.
const CONTENT_SECURITY_POLICY = markup`default-src 'none'; img-src data:; style-src 'unsafe-inline'`;

export function renderPage(body: Content): string {
  return markup`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    ${REPORT_STYLES}
  </head>
  <body>${body}</body>
</html>`.html;
}
