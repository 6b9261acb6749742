import { MAX_MEDIA_BYTES } from '@tonnebook/shared/media';
import { OVERSIZED_FILE_MESSAGE } from './kycUploads';

/**
 * Uploads chosen files at once, one per request, with progress. It posts what the Upload button
 * would, and takes the new document list from the returned page.
 */
export const UPLOAD_SCRIPT = `
const form = document.forms[0];
const fileInput = form.elements.document;
const statusLabel = document.getElementById('upload-status');
const progressBar = statusLabel.querySelector('progress');

function postFile(file) {
  const body = new FormData(form);
  body.set('document', file);
  body.set('upload', '');
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.upload.onprogress = (event) => (progressBar.value = event.loaded / event.total);
    request.onloadend = () => resolve(request);
    request.open('POST', form.action);
    request.responseType = 'document';
    request.send(body);
  });
}

async function uploadFile(file) {
  if (file.size > ${MAX_MEDIA_BYTES}) return file.name + ' ' + ${JSON.stringify(OVERSIZED_FILE_MESSAGE)};
  statusLabel.querySelector('span').textContent = 'Uploading ' + file.name;
  progressBar.value = 0;
  const { status, response: page } = await postFile(file);
  if (status === 404 || status === 410) location.reload();
  const documentList = page && page.getElementById('document-list');
  if (!documentList) return file.name + ' was not uploaded. Check your connection and add it again.';
  document.getElementById('document-list').replaceWith(documentList);
  document.getElementById('picker').hidden = page.getElementById('picker').hidden;
  return page.getElementById('upload-errors').textContent;
}

function setUploading(isUploading) {
  statusLabel.hidden = !isUploading;
  for (const control of form.querySelectorAll('button:not([hidden]), [type=file]')) {
    control.disabled = isUploading;
  }
}

fileInput.multiple = true;
form.elements.upload.hidden = true;
fileInput.addEventListener('change', async () => {
  const errorMessages = new Set();
  for (const file of [...fileInput.files]) {
    setUploading(true);
    errorMessages.add(await uploadFile(file));
  }
  fileInput.value = '';
  setUploading(false);
  document.getElementById('upload-errors').textContent = [...errorMessages].filter(Boolean).join('\\n');
});
`;
