use std::io::{BufRead, BufReader, Write};
use std::net::{TcpListener, TcpStream};
use std::sync::{Arc, Mutex};

type Messages = Arc<Mutex<Vec<String>>>;

/// An SMTP server that accepts and keeps every message.
pub struct MailSink {
    pub url: String,
    messages: Messages,
}

impl MailSink {
    pub fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let sink = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            messages: Arc::default(),
        };
        let messages = sink.messages.clone();
        std::thread::spawn(move || {
            for stream in listener.incoming().flatten() {
                let messages = messages.clone();
                std::thread::spawn(move || serve_connection(stream, &messages));
            }
        });
        sink
    }

    /// Returns the subjects of the messages to `address`, oldest first.
    pub fn list_subjects(&self, address: &str) -> Vec<String> {
        let get_subject = |message: &String| {
            message.lines().find_map(|line| line.strip_prefix("Subject: ")).map(str::to_owned)
        };
        self.list_messages(address).iter().filter_map(get_subject).collect()
    }

    /// Returns the code in the latest message to `address`: the only line without a space.
    pub fn get_latest_code(&self, address: &str) -> String {
        let message = self.list_messages(address).pop().expect("a message was sent");
        message.lines().find(|line| !line.is_empty() && !line.contains(' ')).unwrap().to_owned()
    }

    fn list_messages(&self, address: &str) -> Vec<String> {
        let header = format!("To: {address}\n");
        self.messages
            .lock()
            .unwrap()
            .iter()
            .filter(|message| message.contains(&header))
            .cloned()
            .collect()
    }
}

fn serve_connection(mut stream: TcpStream, messages: &Messages) -> std::io::Result<()> {
    let mut lines = BufReader::new(stream.try_clone()?).lines().map_while(Result::ok);
    stream.write_all(b"220 ready\r\n")?;
    while let Some(command) = lines.next() {
        if command == "DATA" {
            stream.write_all(b"354 continue\r\n")?;
            let message: Vec<_> = lines.by_ref().take_while(|line| line != ".").collect();
            messages.lock().unwrap().push(message.join("\n"));
        }
        stream.write_all(b"250 ok\r\n")?;
    }
    Ok(())
}
