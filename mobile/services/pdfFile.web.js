let frame;

/** A browser opens its print dialog, which can save a PDF. */
export async function sharePdf(name, html) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { title: name, srcdoc: html, inert: true });
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
