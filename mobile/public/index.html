<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="theme-color" content="#050505" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="data:," />
    <title>أسعار البنوك</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #050505;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>فعّل JavaScript في المتصفح لعرض الأسعار.</noscript>
    <div id="root"></div>
  </body>
</html>
