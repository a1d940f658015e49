<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Write as a customer · Deskbell</title>
    <link rel="stylesheet" href="page.css" />
    <script src="page.js" type="module"></script>
  </head>
  <body>
    <main>
      <header>
        <h1>Write as a customer</h1>
        <label class="wide"
          >To
          <select id="account"></select
        ></label>
        <label>Your name <input id="customer-name" value="Mia Falk" /></label>
        <label
          >Your number <input id="customer-id" value="436605550100" inputmode="numeric"
        /></label>
        <label
          >Send as
          <select id="kind">
            <option value="text">Text</option>
            <option value="location">Location</option>
            <option value="contact">Contact (WhatsApp)</option>
            <option value="storyReply">Story reply (Instagram)</option>
            <option value="storyMention">Story mention (Instagram)</option>
            <option value="ad">Reply to an ad</option>
            <option value="unsupported">Unsupported type</option>
            <option value="echo">The business, in Meta’s app</option>
          </select></label
        >
        <label>Send a file <input id="file" type="file" /></label>
      </header>
      <ol id="thread" aria-live="polite"></ol>
      <p id="error" role="alert"></p>
      <form id="composer">
        <input
          id="text"
          aria-label="Message"
          placeholder="How much is a haircut?"
          autocomplete="off"
          required /><button>Send</button>
      </form>
    </main>
  </body>
</html>
